import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import {
  type DatabaseDefinition,
  getAdapterOptions,
} from '@/storage/watermelon/database-definition';
import { WatermelonConnection } from '@/storage/watermelon/watermelon-connection';

import { StrictIndexedDbAdapter } from './strict-indexed-db-adapter';

// An IndexedDB request can stay pending for ever, for example behind a frozen tab's transaction.
export const OPEN_TIMEOUT_MS = 20_000;

interface Loki {
  saveDatabase(callback: (error?: unknown) => void): void;
}

export interface IndexedDbDatabase {
  /** Commits reach memory only, until `save` is called. */
  readonly memory: WatermelonConnection;
  save(): Promise<void>;
}

function loadIntoMemory(definition: DatabaseDefinition): Promise<WatermelonConnection> {
  const extraLokiOptions = {
    // Also rules out the in-memory adapter that WatermelonDB substitutes when IndexedDB fails.
    adapter: new StrictIndexedDbAdapter(),
    // Autosave reports no failures, and would keep running in a tab that has lost the lock.
    autosave: false,
  };
  return new Promise((resolve, reject) => {
    const adapter = new LokiJSAdapter({
      ...getAdapterOptions(definition),
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions,
      onSetUpError: reject,
    });
    const timer = setTimeout(() => {
      reject(new Error(`Database "${definition.name}" did not open in ${OPEN_TIMEOUT_MS} ms`));
    }, OPEN_TIMEOUT_MS);
    WatermelonConnection.open(adapter, definition.tables)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export async function openIndexedDb(definition: DatabaseDefinition): Promise<IndexedDbDatabase> {
  const memory = await loadIntoMemory(definition);
  const loki = await new Promise<Loki>((resolve, reject) => {
    memory.database.adapter.unsafeExecute({ loki: resolve }).catch(reject);
  });
  const save = (): Promise<void> =>
    new Promise((resolve, reject) => {
      loki.saveDatabase((cause) => {
        if (cause) reject(new Error(`Failed to save database "${definition.name}"`, { cause }));
        else resolve();
      });
    });
  return { memory, save };
}
