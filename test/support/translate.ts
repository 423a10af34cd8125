import type { Language } from '@/domain/language';
import { messages as arabicMessages } from '@/shell/catalogues/compiled/ar';
import { messages as englishMessages } from '@/shell/catalogues/compiled/en';

export const LOCALES = { en: 'en-GB', ar: 'ar-SA' };

/** Looks up an interface message that has no placeholders by its English text. */
export function translateMessage(englishText: string, language: Language) {
  const id = Object.keys(englishMessages).find((key) => `${englishMessages[key]}` === englishText);
  if (!id) throw new Error(`No message has the English text "${englishText}"`);
  return language === 'ar' ? `${arabicMessages[id]}` : englishText;
}
