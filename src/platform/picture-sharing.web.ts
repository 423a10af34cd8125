import type { PictureSharing } from '@/domain/ports/picture-sharing';

import { downloadFile } from './download-file';

const PIXEL_RATIO = 2;

export function createPictureSharing(): PictureSharing {
  return {
    async sharePicture(view, baseFileName) {
      // It has the browser lay out the text, so that joining and direction match the preview.
      const { domToBlob } = await import('modern-screenshot');
      const element = view as HTMLElement;
      // The default size would include the scale of the preview around the element.
      const size = { width: element.offsetWidth, height: element.offsetHeight };
      const blob = await domToBlob(element, { ...size, scale: PIXEL_RATIO });
      const file = new File([blob], `${baseFileName}.png`, { type: 'image/png' });

      if ('canShare' in navigator && navigator.canShare({ files: [file] })) {
        try {
          await navigator.share({ files: [file] });
          return 'offered';
        } catch (error) {
          // Any other error is a refusal, such as a user activation that expired while drawing.
          if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
        }
      }
      downloadFile(file);
      return 'downloaded';
    },
  };
}
