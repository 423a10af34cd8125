export interface TextSharing {
  /** False in a browser without a share sheet. */
  canShare(): boolean;
  /** The outcome is unknown: Android always reports success, and iOS may never settle. */
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
