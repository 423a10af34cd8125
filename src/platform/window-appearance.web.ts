import type { WindowAppearance } from '@/domain/ports/device';

export function setWindowAppearance({
  title,
  language,
  theme,
  backgroundColor,
}: WindowAppearance): void {
  const root = document.documentElement;
  document.title = title;
  root.lang = language;
  root.dir = language === 'ar' ? 'rtl' : 'ltr';
  root.style.backgroundColor = backgroundColor;
  root.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
