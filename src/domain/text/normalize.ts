import { stripDiacritics } from './diacritics';
import { convertToAsciiDigits } from './digits';

/** Folds spelling differences that search must ignore. Applied to both the index and the query. */
export function normalizeForSearch(text: string): string {
  return stripDiacritics(convertToAsciiDigits(text.normalize('NFKD')))
    .toLowerCase()
    .replace(/[\u0300-\u036F\u0640]/g, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
