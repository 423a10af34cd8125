import { bookAsset } from './book/book-asset';
import { BOOK_DATABASE } from './book/book-database';
import { READER_DATABASE } from './reader-database';
import { openSqlite } from './sqlite/open-sqlite';
import type { Storage } from './storage';

export function createStorage(): Storage {
  return {
    bookAsset,
    openBookDatabase: () => openSqlite(BOOK_DATABASE),
    openReaderDatabase: () => openSqlite(READER_DATABASE),
  };
}
