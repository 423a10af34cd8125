import type { LocalizedText } from '@/domain/language';

/** Notifications are built outside React, and therefore without the interface's catalogues. */
export const NOTIFICATION_TEXT = {
  channelName: { en: 'Reminders', ar: 'التذكيرات' },
  unlinkedBody: { en: 'Time for your remembrances', ar: 'حان وقت أذكارك' },
  personalSetBody: { en: 'My daily set', ar: 'وردي اليومي' },
  renewalBody: {
    en: 'Open the app to keep this reminder coming.',
    ar: 'افتح التطبيق ليستمر وصول هذا التذكير.',
  },
} as const satisfies Record<string, LocalizedText>;
