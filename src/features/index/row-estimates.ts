import type { SearchResult } from '@/domain/search/search-result';

/** A row with one line of title. */
export const MIN_ROW_HEIGHT = 49;
/** The line that says why a row matched. A match in the title may have none. */
const EXPLANATION_HEIGHT = 20;

/** How many of `results` it takes, at most, to fill `height`. */
export function countRowsToFill(results: readonly SearchResult[], height: number): number {
  let filledHeight = 0;
  for (const [index, { field }] of results.entries()) {
    if (filledHeight >= height) return index;
    filledHeight += MIN_ROW_HEIGHT + (field === 'title' ? 0 : EXPLANATION_HEIGHT);
  }
  return results.length;
}
