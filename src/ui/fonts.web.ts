// In a browser, expo-font parses its style sheet again for each font, and cannot defer any of them.
import { FONT_ASSETS } from './font-assets';
import { TYPE_STYLES } from './typography';

const STYLE_ID = 'font-faces';

function declareFonts(): void {
  if (document.getElementById(STYLE_ID)) return;
  const style = document.createElement('style');
  style.id = STYLE_ID;
  style.textContent = Object.entries(FONT_ASSETS)
    .map(([name, url]) => `@font-face { font-family: ${name}; src: url("${url}"); }`)
    .join('');
  document.head.append(style);
}

async function loadFonts(names: readonly string[]): Promise<void> {
  declareFonts();
  await Promise.all(names.map((name) => document.fonts.load(`1em ${name}`)));
}

export function loadAllFonts(): Promise<void> {
  return loadFonts(Object.keys(FONT_ASSETS));
}

/** Waits for the interface's fonts. The browser loads any other as soon as a text uses it. */
export function loadInitialFonts(): Promise<void> {
  const { body, title } = TYPE_STYLES[document.documentElement.lang === 'ar' ? 'ar' : 'en'];
  return loadFonts([body.fontFamily, title.fontFamily]);
}
