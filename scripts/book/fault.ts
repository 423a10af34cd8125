export interface Fault {
  /** Path relative to the content directory. */
  readonly file: string;
  /** The item, entry or verse within the file; absent when the fault is the file's own. */
  readonly location?: string;
  readonly cause: string;
}

export function formatFault({ file, location, cause }: Fault): string {
  return [`content/${file}`, location, cause].filter(Boolean).join(': ');
}
