import { normalizeForSearch } from '@/domain/text/normalize';

import { isStopWord } from './stop-words';

// These bound the work for pasted text. Its beginning is enough to identify any item.
const MAX_PHRASE_LENGTH = 160;
const MAX_WORD_COUNT = 8;

// As written in the Arabic text and in the meaning.
const VERSE_NUMBERS = /۝[٠-٩]*|\s\([\d٠-٩]+\)/g;

export interface Query {
  /** The normalized input. It holds only letters, digits and single spaces. */
  readonly phrase: string;
  /** The distinct words to look up. Stop words count only when the input has no other word. */
  readonly words: readonly string[];
}

/** Verse numbers are not searchable, so that a phrase matches across the end of a verse. */
export function removeVerseNumbers(text: string): string {
  return text.replace(VERSE_NUMBERS, '');
}

export function listContentWords(words: readonly string[]): string[] {
  const distinctWords = [...new Set(words)];
  const contentWords = distinctWords.filter((word) => !isStopWord(word));
  return contentWords.length > 0 ? contentWords : distinctWords;
}

/** Returns null when `input` has no letter or digit. */
export function parseQuery(input: string): Query | null {
  const phrase = normalizeForSearch(removeVerseNumbers(input)).slice(0, MAX_PHRASE_LENGTH).trim();
  if (phrase === '') return null;
  return { phrase, words: listContentWords(phrase.split(' ')).slice(0, MAX_WORD_COUNT) };
}
