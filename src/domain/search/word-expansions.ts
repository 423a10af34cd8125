import { isArabic, listArticleVariants } from './arabic-stems';
import { isLabel, type Passage } from './passage';
import type { PassageIndex } from './passage-index';

/** How closely an indexed term matches a query word, from 0 to 1. */
export const MATCH_QUALITY = { exact: 1, inflection: 0.88, prefix: 0.72, sound: 0.62, typo: 0.55 };

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MAX_TYPO_WORD_LENGTH = 24;

export interface WordExpansion {
  readonly quality: number;
  readonly terms: readonly string[];
  /** Limits a loose expansion to some passages. */
  readonly appliesTo?: (passage: Passage) => boolean;
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function listVariants(word: string): string[] {
  return isArabic(word) ? listArticleVariants(word) : [word];
}

/** An indexed word is taken as intended, and a short word is too close to too many others. */
function listTypoCorrections(word: string, index: PassageIndex): string[] {
  const { length } = word;
  if (length < MIN_LENGTH_FOR_ONE_EDIT || length > MAX_TYPO_WORD_LENGTH) return [];
  if (index.hasTerm(word)) return [];
  const maxEditDistance = length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const corrections = [
    ...listVariants(word).flatMap((variant) => index.listNearTerms(variant, maxEditDistance)),
    // The Levenshtein distance counts two swapped letters as two edits.
    ...listTranspositions(word),
  ];
  return corrections.flatMap((correction) => index.listInflections(correction));
}

/** A short prefix begins too many words to be informative outside titles and other labels. */
function expandPrefix(word: string, isBeingTyped: boolean, index: PassageIndex): WordExpansion {
  const quality = MATCH_QUALITY.prefix;
  const letterCount = word.replace(/^ال/, '').length;
  if (letterCount <= 2 && !isBeingTyped) return { quality, terms: [] };
  if (letterCount <= 1) {
    const terms = listVariants(word).flatMap((prefix) => index.listTitleCompletions(prefix));
    return { quality, terms, appliesTo: ({ field }) => field === 'title' };
  }
  const terms = listVariants(word).flatMap((prefix) => index.listCompletions(prefix));
  return { quality, terms, appliesTo: letterCount === 2 ? isLabel : undefined };
}

/** Lists the terms that a query word may stand for. */
export function expandWord(
  word: string,
  isBeingTyped: boolean,
  index: PassageIndex,
): WordExpansion[] {
  return [
    { quality: MATCH_QUALITY.exact, terms: [word] },
    { quality: MATCH_QUALITY.inflection, terms: index.listInflections(word) },
    expandPrefix(word, isBeingTyped, index),
    {
      quality: MATCH_QUALITY.sound,
      terms: index.listSimilarSoundingTerms(word),
      appliesTo: isLabel,
    },
    { quality: MATCH_QUALITY.typo, terms: listTypoCorrections(word, index) },
  ];
}
