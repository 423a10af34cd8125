import { splitLetters } from '../arabic-marks';

const LETTER_NAMES: Readonly<Record<string, string>> = {
  ا: 'alif',
  ح: 'ḥā',
  ر: 'rā',
  س: 'sīn',
  ص: 'ṣād',
  ط: 'ṭā',
  ع: 'ʿayn',
  ق: 'qāf',
  ك: 'kāf',
  ل: 'lām',
  م: 'mīm',
  ن: 'nūn',
  ه: 'hā',
  ي: 'yā',
};

/** The opening letters of a surah are the only Uthmani words without a vowel mark. */
export function isOpeningLetters(word: string): boolean {
  return !/[\u064B-\u0652]/.test(word);
}

export function spellOpeningLetters(word: string): string {
  return splitLetters(word)
    .map(({ base }) => LETTER_NAMES[base])
    .join(' ');
}
