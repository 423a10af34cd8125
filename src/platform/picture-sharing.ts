import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { PictureSharing } from '@/domain/ports/picture-sharing';

export function createPictureSharing(): PictureSharing {
  return {
    async sharePicture(view, baseFileName) {
      // Without useRenderInContext, iOS can return a blank image for a view larger than the screen.
      const options = {
        format: 'png',
        fileName: `${baseFileName}-`,
        useRenderInContext: true,
      } as const;
      // Not released: on Android, the receiving app can read the file after shareAsync resolves.
      const uri = await captureRef({ current: view }, options);
      await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
      return 'offered';
    },
  };
}
