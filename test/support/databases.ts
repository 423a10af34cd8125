import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import DatabaseAdapterCompat from '@nozbe/watermelondb/adapters/compat';
import logger from '@nozbe/watermelondb/utils/common/logger';

import { JournaledConnection } from '@/storage/browser/journaled-connection';
import { openSqlite } from '@/storage/sqlite/open-sqlite';
import type { DatabaseDefinition } from '@/storage/watermelon/database-definition';

logger.silence();

const localStorageEntries = new Map<string, string>();
Object.assign(globalThis, {
  localStorage: {
    getItem: (key: string) => localStorageEntries.get(key) ?? null,
    setItem: (key: string, value: string) => localStorageEntries.set(key, value),
    removeItem: (key: string) => localStorageEntries.delete(key),
  },
});

const databaseDirectory = mkdtempSync(join(tmpdir(), 'hisn-test-'));
const lockControllers = new Map<string, AbortController>();

afterAll(() => {
  lockControllers.forEach((controller) => controller.abort());
  rmSync(databaseDirectory, { recursive: true });
});

export function createDatabaseName() {
  return join(databaseDirectory, `${randomUUID()}.db`);
}

/** Opening a name again ends its previous connection, as reloading a page does. */
export function openBrowserDatabase(definition: DatabaseDefinition) {
  const controller = new AbortController();
  lockControllers.get(definition.name)?.abort();
  lockControllers.set(definition.name, controller);
  return JournaledConnection.open(definition, controller.signal);
}

export const ADAPTERS = [
  { adapter: 'SQLite', openDatabase: openSqlite },
  { adapter: 'IndexedDB', openDatabase: openBrowserDatabase },
];

/** Makes the next batch fail below WatermelonDB's models, on either adapter. */
export function failNextBatch() {
  jest
    .spyOn(DatabaseAdapterCompat.prototype, 'batch')
    .mockRejectedValueOnce(new Error('disk full'));
}
