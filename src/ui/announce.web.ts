import type { TextLanguage } from './theme';

const REGION_ID = 'announcements';
const RETENTION_MS = 5000;

/** Has the screen reader say `message`, through the live region in public/index.html. */
export function announceMessage(message: string, language?: TextLanguage): void {
  const announcement = document.createElement('div');
  announcement.textContent = message;
  if (language) announcement.lang = language;
  document.getElementById(REGION_ID)?.append(announcement);
  setTimeout(() => announcement.remove(), RETENTION_MS);
}
