import type { Passage, SearchField } from './passage';

/** A chapter or a custom item, given by its best passage. `itemId` is the item to open at. */
export interface SearchResult extends Omit<Passage, 'field'> {
  /** Why the row matched. */
  readonly field: SearchField | 'number';
  /** The normalized words, or runs of words, to highlight in `text`. */
  readonly terms: readonly string[];
}
