export interface PictureSharing {
  /**
   * Draws the mounted `view` into a PNG and opens the share sheet with it. A browser that cannot
   * share files downloads it instead. `offered` does not tell whether the reader sent it.
   */
  sharePicture(view: object, baseFileName: string): Promise<'offered' | 'downloaded'>;
}
