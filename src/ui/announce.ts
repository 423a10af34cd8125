import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `message`. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
