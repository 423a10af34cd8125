import type { PictureSharing } from '@/domain/ports/picture-sharing';

export class FakePictureSharing implements PictureSharing {
  sharedFileNames: string[] = [];

  async sharePicture(_view: object, baseFileName: string) {
    this.sharedFileNames.push(baseFileName);
    return 'offered' as const;
  }
}
