import { normalizeTokens } from '@/domain/text/normalize';

import { getPhoneticKey } from './phonetic-key';
import { removeVerseNumbers } from './query';
import type { SearchResult } from './search-result';

const MAX_TOKEN_COUNT = 14;
const LEADING_TOKEN_COUNT = 3;

/** Whole words. The parts of a snippet are separated by spaces. */
export interface SnippetPart {
  readonly text: string;
  readonly isMatch: boolean;
}

/** Flags the tokens that hold a term. A token may normalize to no word, or to several. */
function flagMatches(tokens: readonly string[], { field, terms }: SearchResult): boolean[] {
  const words = normalizeTokens(tokens).flatMap((token, tokenIndex) => {
    const key = field === 'transliteration' ? getPhoneticKey(token) : token;
    return key === '' ? [] : key.split(' ').map((word) => ({ word, tokenIndex }));
  });
  const flags = tokens.map(() => false);
  for (const termWords of terms.map((term) => term.split(' '))) {
    for (let start = 0; start < words.length; start++) {
      if (!termWords.every((word, offset) => words[start + offset]?.word === word)) continue;
      for (const { tokenIndex } of words.slice(start, start + termWords.length)) {
        flags[tokenIndex] = true;
      }
    }
  }
  return flags;
}

function mergeParts(parts: readonly SnippetPart[]): SnippetPart[] {
  const merged: SnippetPart[] = [];
  for (const part of parts) {
    const previous = merged.at(-1);
    if (previous?.isMatch === part.isMatch) {
      merged.splice(-1, 1, { ...part, text: `${previous.text} ${part.text}` });
    } else {
      merged.push(part);
    }
  }
  return merged;
}

/** Returns a short text in full, or the words around the first match of a long one. */
export function createSnippet(result: SearchResult): SnippetPart[] {
  // An excerpt could hold one verse bracket without the other.
  const tokens = removeVerseNumbers(result.text).replace(/[﴿﴾]/g, '').trim().split(/\s+/);
  const flags = flagMatches(tokens, result);
  const isShort = tokens.length <= MAX_TOKEN_COUNT;
  const start = isShort ? 0 : Math.max(0, flags.indexOf(true) - LEADING_TOKEN_COUNT);
  const parts = tokens
    .slice(start, start + MAX_TOKEN_COUNT)
    .map((text, offset) => ({ text, isMatch: flags[start + offset] === true }));
  const ellipsis = { text: '…', isMatch: false };
  if (start > 0) parts.unshift(ellipsis);
  if (start + MAX_TOKEN_COUNT < tokens.length) parts.push(ellipsis);
  return mergeParts(parts);
}
