import { randomUUID } from 'node:crypto';

import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import { BOOK_DATABASE } from '@/storage/book/book-database';
import { READER_DATABASE } from '@/storage/reader-database';
import type { Storage } from '@/storage/storage';
import {
  type DatabaseDefinition,
  getAdapterOptions,
} from '@/storage/watermelon/database-definition';
import { WatermelonConnection } from '@/storage/watermelon/watermelon-connection';

import { book } from './book';

logger.silence();

// The SQLite adapter does not run under jest-expo. Without IndexedDB, LokiJS stays in memory.
function openLokiDatabase(definition: DatabaseDefinition) {
  const adapter = new LokiJSAdapter({
    ...getAdapterOptions({ ...definition, name: randomUUID() }),
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosave: false },
  });
  return WatermelonConnection.open(adapter, definition.tables);
}

/** Real WatermelonDB databases, which keep their rows for each app that opens this storage. */
export function createMemoryStorage() {
  const bookDatabase = openLokiDatabase(BOOK_DATABASE);
  const readerDatabase = openLokiDatabase(READER_DATABASE);
  return {
    bookAsset: { hash: 'test', load: async () => book },
    openBookDatabase: () => bookDatabase,
    openReaderDatabase: () => readerDatabase,
  } satisfies Storage;
}
