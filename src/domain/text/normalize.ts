import { stripDiacritics } from './diacritics';
import { convertToAsciiDigits } from './digits';

// Latin accents and emoji modifiers. NFKD has already separated them from their base characters.
const COMBINING_MARKS = /[\u0300-\u036F\u20D0-\u20F0\uFE00-\uFE0F]/g;
// Tatweel, the hamza on the line, apostrophes with their transliteration forms, and format controls.
const IGNORED_CHARACTERS = /[ـء'`‘’\u02B9-\u02BF\p{Cf}]/gu;
const SEPARATORS = /[^\p{L}\p{M}\p{N}\n]+/gu;

const FOLDED_LETTERS: Readonly<Record<string, string>> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  // Persian and Urdu keyboards.
  ک: 'ك',
  ڪ: 'ك',
  ی: 'ي',
  ے: 'ي',
  ې: 'ي',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ۃ: 'ه',
  ں: 'ن',
  // Latin letters that NFKD does not decompose.
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
};
const FOLDABLE_LETTERS = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

/** Folds `text`, keeping its line feeds. NFKD also turns a seated hamza into a removable mark. */
function foldLines(text: string): string {
  return stripDiacritics(convertToAsciiDigits(text.normalize('NFKD')))
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(FOLDABLE_LETTERS, (letter) => FOLDED_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ');
}

/** Folds spelling differences that search must ignore. Applied to both the index and the query. */
export function normalizeForSearch(text: string): string {
  return foldLines(text.replaceAll('\n', ' ')).trim();
}

/** Equals `tokens.map(normalizeForSearch)` for tokens without line feeds, in a single pass. */
export function normalizeTokens(tokens: readonly string[]): string[] {
  return foldLines(tokens.join('\n'))
    .split('\n', tokens.length)
    .map((token) => token.trim());
}
