import { normalizeForSearch } from '@/domain/text/normalize';

const ARABIC_ARTICLE = /(^| )ال ?/g;
const TRANSLITERATED_ARTICLE = /(^| )[ae](?:l|d|n|r|s|sh|t|th|z) /g;
const ABBREVIATED_SAINT = /(^| )st /g;
const DOUBLED_LETTER = /([a-z])\1/g;

/** Also folds what varies between spellings of a place: Ta'izz and Taiz, الرياض and رياض. */
export function normalizePlaceName(name: string): string {
  return normalizeForSearch(name)
    .replace(ARABIC_ARTICLE, '$1')
    .replace(TRANSLITERATED_ARTICLE, '$1')
    .replace(ABBREVIATED_SAINT, '$1saint ')
    .replace(DOUBLED_LETTER, '$1')
    .trim();
}

/** Returns the distinct normalized names, separated by commas. */
export function createSearchKey(names: readonly string[]): string {
  return [...new Set(names.map(normalizePlaceName))].join(',');
}
