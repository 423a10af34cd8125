import type { Book, BookItem, Chapter } from '@/domain/book/book';
import { convertCustomItem, type Item } from '@/domain/book/item';
import type { CustomItem } from '@/domain/custom-items/custom-item';
import type { Observable } from '@/domain/observable';
import type { ChapterView } from '@/domain/practice/daily-set';
import { customItemsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

/** Looks up chapters and items, whether they are the book's or the reader's own. */
export class LibraryService {
  readonly customItems: Observable<ReadonlyMap<number, CustomItem>>;
  private readonly chaptersById: ReadonlyMap<number, Chapter>;
  private readonly bookItemsById: ReadonlyMap<number, BookItem>;
  // Gives an unchanged custom item a stable identity, which memoized components rely on.
  private readonly convertedItems = new WeakMap<CustomItem, Item>();

  constructor(
    readonly book: Book,
    store: Store,
  ) {
    this.customItems = store.observeTable(customItemsTable);
    this.chaptersById = new Map(book.chapters.map((chapter) => [chapter.id, chapter]));
    this.bookItemsById = new Map(book.items.map((item) => [item.id, item]));
  }

  getChapter(chapterId: number | null): Chapter | undefined {
    return chapterId === null ? undefined : this.chaptersById.get(chapterId);
  }

  getChapterItems({ chapterId, occasion }: ChapterView): BookItem[] {
    return (this.getChapter(chapterId)?.itemIds ?? [])
      .flatMap((itemId) => this.bookItemsById.get(itemId) ?? [])
      .filter(
        ({ occasions }) => !occasion || occasions.length === 0 || occasions.includes(occasion),
      );
  }

  getItem(itemId: number): Item | undefined {
    return this.bookItemsById.get(itemId) ?? this.getCustomItem(itemId);
  }

  private getCustomItem(itemId: number): Item | undefined {
    const customItem = this.customItems.get().get(itemId);
    if (!customItem) return undefined;
    const item = this.convertedItems.get(customItem) ?? convertCustomItem(customItem);
    this.convertedItems.set(customItem, item);
    return item;
  }
}
