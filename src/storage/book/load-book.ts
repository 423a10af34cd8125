import type { Book } from '@/domain/book/book';
import type { Storage } from '@/storage/storage';
import { Store } from '@/storage/store';

import { chaptersTable, editionTable, itemsTable } from './book-database';

export interface LoadedBook {
  readonly book: Book;
  /** Present when the tables are outdated. The caller runs it after the first screen is shown. */
  readonly seedTables?: () => Promise<void>;
}

function readTables(store: Store): Book {
  return {
    chapters: store.getAll(chaptersTable).sort((a, b) => a.order - b.order),
    items: store.getAll(itemsTable).sort((a, b) => a.chapterId - b.chapterId || a.order - b.order),
  };
}

function writeTables(store: Store, book: Book, hash: string): Promise<void> {
  return store.write((transaction) => {
    transaction.replaceAll(chaptersTable, book.chapters);
    transaction.replaceAll(itemsTable, book.items);
    transaction.put(editionTable, { hash });
  });
}

/** Reads the book from its tables, or from the asset while they are outdated or will not open. */
export async function loadBook(storage: Storage): Promise<LoadedBook> {
  const { bookAsset } = storage;
  let store: Store;
  try {
    store = new Store(await storage.openBookDatabase());
    if (store.getAll(editionTable)[0]?.hash === bookAsset.hash) return { book: readTables(store) };
  } catch (error) {
    console.error(error);
    return { book: await bookAsset.load() };
  }
  const book = await bookAsset.load();
  return { book, seedTables: () => writeTables(store, book, bookAsset.hash) };
}
