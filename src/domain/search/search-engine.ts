import type { Book } from '@/domain/book/book';
import type { Occasion } from '@/domain/book/occasion';
import type { CustomItem } from '@/domain/custom-items/custom-item';
import { getChapterOccasions } from '@/domain/practice/daily-set';
import { parseWholeNumber } from '@/domain/text/digits';

import { iterateBookPassages, listCustomPassages, type Passage } from './passage';
import { type IndexedPassage, PassageIndex } from './passage-index';
import { parseQuery, type Query } from './query';
import { findMatches } from './query-matches';
import { findQueryOccasion } from './query-occasion';
import { type RankedRow, rankMatches } from './ranking';
import type { SearchResult } from './search-result';

/** Further custom items follow the book's rows, so that they cannot crowd the book out. */
const MAX_INTERLEAVED_CUSTOM_ROWS = 2;

interface IndexedCustomItem extends CustomItem {
  readonly passages: readonly IndexedPassage[];
}

function convertRow({ match }: RankedRow, queryOccasion: Occasion | null): SearchResult {
  const { field, chapterId, itemId, text } = match.passage;
  const terms = match.phrase === null ? [...new Set(match.terms)].sort() : [match.phrase];
  const occasions = chapterId !== null && itemId === null ? getChapterOccasions(chapterId) : [];
  const occasion = occasions.find((candidate) => candidate === queryOccasion) ?? null;
  return { field, chapterId, itemId, text, terms, occasion };
}

/** Searches what has been indexed so far. The caller drives indexing, one small step at a time. */
export class SearchEngine {
  // Separate indexes keep the reader's words out of the book's word frequencies and typo matching.
  private readonly bookIndex = new PassageIndex();
  private readonly customIndex = new PassageIndex();
  private readonly pendingBookPassages: Iterator<Passage, void>;
  private readonly indexedCustomItems = new Map<number, IndexedCustomItem>();
  private pendingCustomItems: CustomItem[] = [];

  constructor(private readonly book: Book) {
    this.pendingBookPassages = iterateBookPassages(book);
  }

  /** Indexes one passage of the book, or else one custom item. Returns false when done. */
  indexNext(): boolean {
    return this.indexNextBookPassage() || this.indexNextCustomItem();
  }

  /** Drops deleted and edited items at once, and queues new and edited ones for `indexNext`. */
  setCustomItems(items: readonly CustomItem[]): void {
    const itemsById = new Map(items.map((item) => [item.id, item]));
    for (const { id, title, text, passages } of this.indexedCustomItems.values()) {
      const item = itemsById.get(id);
      if (item?.text === text && item.title === title) continue;
      for (const passage of passages) this.customIndex.removePassage(passage);
      this.indexedCustomItems.delete(id);
    }
    this.pendingCustomItems = items.filter(({ id }) => !this.indexedCustomItems.has(id));
  }

  search(input: string): SearchResult[] {
    const query = parseQuery(input);
    if (!query) return [];
    const bookRows = rankMatches(findMatches(query, this.bookIndex));
    const customRows = rankMatches(findMatches(query, this.customIndex));
    const rows = [...bookRows, ...customRows.slice(0, MAX_INTERLEAVED_CUSTOM_ROWS)]
      .sort((first, second) => second.score - first.score)
      .concat(customRows.slice(MAX_INTERLEAVED_CUSTOM_ROWS));
    const occasion = findQueryOccasion(query);
    const results = rows.map((row) => convertRow(row, occasion));
    const numbered = this.findChapterByNumber(query);
    if (!numbered) return results;
    return [numbered, ...results.filter(({ chapterId }) => chapterId !== numbered.chapterId)];
  }

  private indexNextBookPassage(): boolean {
    const next = this.pendingBookPassages.next();
    if (!next.done) this.bookIndex.addPassage(next.value);
    return !next.done;
  }

  private indexNextCustomItem(): boolean {
    const item = this.pendingCustomItems.pop();
    if (!item) return false;
    const passages = listCustomPassages(item).map((passage) =>
      this.customIndex.addPassage(passage),
    );
    this.indexedCustomItems.set(item.id, { ...item, passages });
    return true;
  }

  private findChapterByNumber({ words }: Query): SearchResult | null {
    const number = parseWholeNumber(words.join(' '));
    const chapter = this.book.chapters.find(({ order }) => order === number);
    if (!chapter) return null;
    const text = String(number);
    return {
      field: 'number',
      chapterId: chapter.id,
      itemId: null,
      text,
      terms: [text],
      occasion: null,
    };
  }
}
