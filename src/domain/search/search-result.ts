import type { Occasion } from '@/domain/book/occasion';

import type { Passage, SearchField } from './passage';

/** A chapter or a custom item, given by its best passage. `itemId` is the item to open at. */
export interface SearchResult extends Omit<Passage, 'field'> {
  /** Why the row matched. */
  readonly field: SearchField | 'number';
  /** The normalized words, or runs of words, to highlight in `text`. */
  readonly terms: readonly string[];
  /** The chapter's view that the query names, such as the evening. Null when there is an item. */
  readonly occasion: Occasion | null;
}

export function areResultsEqual(first: SearchResult, second: SearchResult): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
