import logger from '@nozbe/watermelondb/utils/common/logger';

import { bookAsset } from './book/book-asset';
import { BOOK_DATABASE } from './book/book-database';
import { JournaledConnection } from './browser/journaled-connection';
import { openIndexedDb } from './browser/open-indexed-db';
import { acquireTabLock } from './browser/tab-lock';
import { READER_DATABASE } from './reader-database';
import type { Storage } from './storage';

export function createStorage(): Storage {
  logger.silence();
  let lockSignal: AbortSignal | undefined;
  return {
    bookAsset,

    // The book needs no journal: an interrupted save is repeated from the asset at the next start.
    async openBookDatabase() {
      const { memory, save } = await openIndexedDb(BOOK_DATABASE);
      return {
        getRows: (table) => memory.getRows(table),
        commit: (changes) => memory.commit(changes).then(save),
      };
    },

    async openReaderDatabase({ shouldTakeOver, onLockLost }) {
      // A retry after a failed open still holds the lock.
      if (!lockSignal || lockSignal.aborted) {
        lockSignal = await acquireTabLock(READER_DATABASE.name, shouldTakeOver);
      }
      lockSignal.onabort = onLockLost;
      return JournaledConnection.open(READER_DATABASE, lockSignal);
    },
  };
}
