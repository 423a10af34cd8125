import type { WindowAppearance } from '@/domain/ports/device';

/** public/index.html reads this key, since the database opens only after the first paint. */
const STORAGE_KEY = 'hisn-appearance';

export function setWindowAppearance({
  title,
  language,
  theme,
  scheme,
  backgroundColor,
}: WindowAppearance): void {
  const root = document.documentElement;
  // A screen puts its own name before the app's.
  if (!document.title.endsWith(title)) document.title = title;
  root.lang = language;
  root.dir = language === 'ar' ? 'rtl' : 'ltr';
  root.dataset.scheme = scheme;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', backgroundColor);
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ title, language, theme }));
  } catch {
    // With storage full or blocked, the next start begins in the system's appearance.
  }
}
