import type { Language } from '@/domain/language';
import type { SearchResult } from '@/domain/search/search-result';
import { detectLanguage } from '@/domain/text/script';

/** A row with one line of title. */
export const MIN_ROW_HEIGHT = 49;
/** The line that says why a row matched. A match in the displayed title has none. */
const EXPLANATION_HEIGHT = 20;

/** How many of `results` it takes, at most, to fill `height`. */
export function countRowsToFill(
  results: readonly SearchResult[],
  height: number,
  language: Language,
): number {
  let filledHeight = 0;
  for (const [index, { field, text }] of results.entries()) {
    if (filledHeight >= height) return index;
    const isTitleMatch = field === 'title' && detectLanguage(text, language) === language;
    filledHeight += MIN_ROW_HEIGHT + (isTitleMatch ? 0 : EXPLANATION_HEIGHT);
  }
  return results.length;
}
