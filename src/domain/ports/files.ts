export type FilePickResult =
  | { readonly status: 'picked'; readonly bytes: Uint8Array }
  | { readonly status: 'cancelled' }
  | { readonly status: 'too-large' };

export interface Files {
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  exportJsonFile(fileName: string, json: string): Promise<void>;
  /** A file larger than `maxByteCount` is not read. Browsers require a user gesture. */
  pickFile(maxByteCount: number): Promise<FilePickResult>;
}
