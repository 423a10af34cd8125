import type { IndexedPassage, PassageIndex } from './passage-index';
import { listContentWords, type Query } from './query';
import { createWordPattern } from './transliteration-patterns';
import { expandWord, MATCH_QUALITY } from './word-expansions';

const MIN_SPLIT_WORD_LENGTH = 3;

/** The passages in which `term` matches a query word. */
export interface TermHit {
  readonly term: string;
  readonly quality: number;
  readonly passages: readonly IndexedPassage[];
}

function findInTransliterations(word: string, index: PassageIndex): TermHit[] {
  const pattern = createWordPattern(word);
  if (!pattern) return [];
  return index.transliterations.flatMap((passage) => {
    const term = pattern.exec(passage.key)?.[0];
    return term ? { term, quality: MATCH_QUALITY.sound, passages: [passage] } : [];
  });
}

function findWord(word: string, query: Query, index: PassageIndex): TermHit[] {
  const isBeingTyped = query.phrase.endsWith(word);
  return expandWord(word, isBeingTyped, index)
    .flatMap(({ quality, terms, appliesTo }) =>
      [...new Set(terms)].map((term) => {
        const passages = index.listPassages(term);
        return { term, quality, passages: appliesTo ? passages.filter(appliesTo) : passages };
      }),
    )
    .filter(({ passages }) => passages.length > 0)
    .concat(findInTransliterations(word, index));
}

/** Splits two indexed words that were typed without the space between them. */
function splitJoinedWords(word: string, index: PassageIndex): string[] | null {
  for (let end = MIN_SPLIT_WORD_LENGTH; end <= word.length - MIN_SPLIT_WORD_LENGTH; end++) {
    const parts = [word.slice(0, end), word.slice(end)];
    if (parts.every((part) => index.hasTerm(part))) return listContentWords(parts);
  }
  return null;
}

/** Returns the hits of each word. A word that is really two words gives two entries. */
export function findWords(query: Query, index: PassageIndex): TermHit[][] {
  return query.words.flatMap((word) => {
    const hits = findWord(word, query, index);
    const parts = hits.length === 0 ? splitJoinedWords(word, index) : null;
    return parts?.map((part) => findWord(part, query, index)) ?? [hits];
  });
}
