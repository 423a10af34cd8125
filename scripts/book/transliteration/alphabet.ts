import { DAMMA, DAMMATAN, FATHA, FATHATAN, KASRA, KASRATAN } from '../arabic-marks';

export const HAMZA = 'ʾ';

export const CONSONANTS: Readonly<Record<string, string>> = {
  ء: HAMZA,
  أ: HAMZA,
  إ: HAMZA,
  ؤ: HAMZA,
  ئ: HAMZA,
  ب: 'b',
  ت: 't',
  ة: 't',
  ث: 'th',
  ج: 'j',
  ح: 'ḥ',
  خ: 'kh',
  د: 'd',
  ذ: 'dh',
  ر: 'r',
  ز: 'z',
  س: 's',
  ش: 'sh',
  ص: 'ṣ',
  ض: 'ḍ',
  ط: 'ṭ',
  ظ: 'ẓ',
  ع: 'ʿ',
  غ: 'gh',
  ف: 'f',
  ق: 'q',
  ك: 'k',
  ل: 'l',
  م: 'm',
  ن: 'n',
  ه: 'h',
  و: 'w',
  ي: 'y',
  ى: 'y',
};

export const VOWELS: Readonly<Record<string, string>> = {
  [FATHA]: 'a',
  [DAMMA]: 'u',
  [KASRA]: 'i',
  [FATHATAN]: 'an',
  [DAMMATAN]: 'un',
  [KASRATAN]: 'in',
};

export function lengthenFinalVowel(latin: string): string {
  return latin.replace(/a$/, 'ā').replace(/i$/, 'ī').replace(/u$/, 'ū');
}

export function shortenFinalVowel(latin: string): string {
  return latin.replace(/ā$/, 'a').replace(/ī$/, 'i').replace(/ū$/, 'u');
}
