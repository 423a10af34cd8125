import type { Language } from '@/domain/language';

/** Picks the font and direction for text that the reader typed, from its first letter. */
export function detectLanguage(text: string, fallback: Language): Language {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  if (!firstLetter) return fallback;
  return /\p{Script=Arabic}/u.test(firstLetter) ? 'ar' : 'en';
}
