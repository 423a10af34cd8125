const REGION_ID = 'announcements';
const RETENTION_MS = 5000;

/** Has the screen reader say `message`, through the live region in public/index.html. */
export function announceMessage(message: string): void {
  const announcement = document.createElement('div');
  announcement.textContent = message;
  document.getElementById(REGION_ID)?.append(announcement);
  setTimeout(() => announcement.remove(), RETENTION_MS);
}
