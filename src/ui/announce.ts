import { AccessibilityInfo } from 'react-native';

import type { TextLanguage } from './theme';

/** Has the screen reader say `message`. A phone takes no `language`, and detects it from the script. */
export const announceMessage: (message: string, language?: TextLanguage) => void = (message) => {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
};
