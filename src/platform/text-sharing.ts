import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharing } from '@/domain/ports/text-sharing';

export function createTextSharing(): TextSharing {
  return {
    canShare: () => true,
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
