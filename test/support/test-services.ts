import logger from '@nozbe/watermelondb/utils/common/logger';

import { Services } from '@/services/services';
import type { Connection } from '@/storage/connection';
import { READER_DATABASE } from '@/storage/reader-database';
import { openSqlite } from '@/storage/sqlite/open-sqlite';
import { Store } from '@/storage/store';

import { book } from './book';
import { createFakePorts } from './fake-ports';

logger.silence();

export function openMemoryDatabase(): Promise<Connection> {
  return openSqlite({ ...READER_DATABASE, name: ':memory:' });
}

/** The real services on the real book and a real, empty SQLite database. */
export async function createTestServices<Overrides extends object>(portOverrides?: Overrides) {
  const ports = { ...createFakePorts(), ...portOverrides };
  const connection = await openMemoryDatabase();
  const store = new Store(connection);
  return {
    services: new Services(book, store, ports),
    ports,
    store,
    connection,
    /** New services on the same database, as after the app was killed. */
    restartServices: () => new Services(book, new Store(connection), ports),
  };
}
