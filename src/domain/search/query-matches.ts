import type { IndexedPassage, PassageIndex } from './passage-index';
import type { Query } from './query';
import { createPhrasePattern } from './transliteration-patterns';
import { MATCH_QUALITY } from './word-expansions';
import { findWords } from './word-hits';

export interface PassageMatch {
  readonly passage: IndexedPassage;
  /** The quality of each query word's match, 0 where the word is absent. */
  qualities: number[];
  /** The words of the passage's key that matched a query word. */
  readonly terms: string[];
  /** The run of words in the passage's key that matched the whole query. */
  phrase: string | null;
}

/** Returns the whole words of `key` that begin with `phrase`, whose last word may be unfinished. */
function findPhrase(key: string, phrase: string): string | undefined {
  let start = key.indexOf(phrase);
  while (start > 0 && key[start - 1] !== ' ') start = key.indexOf(phrase, start + 1);
  if (start < 0) return undefined;
  const end = key.indexOf(' ', start + phrase.length);
  return key.slice(start, end < 0 ? key.length : end);
}

export function findMatches(query: Query, index: PassageIndex): PassageMatch[] {
  const { phrase } = query;
  const hitsByWord = findWords(query, index);
  const matches = new Map<IndexedPassage, PassageMatch>();

  function getOrCreateMatch(passage: IndexedPassage): PassageMatch {
    const existing = matches.get(passage);
    if (existing) return existing;
    const match = { passage, qualities: hitsByWord.map(() => 0), terms: [], phrase: null };
    matches.set(passage, match);
    return match;
  }

  function recordPhrase(passage: IndexedPassage, matchedPhrase: string | undefined): void {
    if (matchedPhrase === undefined) return;
    const match = getOrCreateMatch(passage);
    match.phrase = matchedPhrase;
    // The phrase also covers words that were too short to match on their own.
    match.qualities = match.qualities.map((quality) => Math.max(quality, MATCH_QUALITY.prefix));
  }

  hitsByWord.forEach((hits, wordIndex) => {
    for (const { term, quality, passages } of hits) {
      for (const { qualities, terms } of passages.map(getOrCreateMatch)) {
        qualities[wordIndex] = Math.max(quality, qualities[wordIndex] ?? 0);
        terms.push(term);
      }
    }
  });
  if (phrase.includes(' ')) {
    for (const { passage, qualities } of matches.values()) {
      const hasFinishedWords = !qualities.slice(0, -1).includes(0);
      if (hasFinishedWords) recordPhrase(passage, findPhrase(passage.key, phrase));
    }
  }
  const pattern = createPhrasePattern(phrase);
  for (const passage of index.transliterations) {
    recordPhrase(passage, pattern?.exec(passage.key)?.[0]);
  }
  return [...matches.values()];
}
