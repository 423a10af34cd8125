import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import {
  type DatabaseDefinition,
  getAdapterOptions,
} from '@/storage/watermelon/database-definition';
import { WatermelonConnection } from '@/storage/watermelon/watermelon-connection';

interface Loki {
  readonly persistenceAdapter: { readonly mode?: string };
  saveDatabase(callback: (error?: unknown) => void): void;
}

export interface IndexedDbDatabase {
  /** Commits reach memory only, until `save` is called. */
  readonly memory: WatermelonConnection;
  save(): Promise<void>;
}

export async function openIndexedDb(definition: DatabaseDefinition): Promise<IndexedDbDatabase> {
  const adapter = new LokiJSAdapter({
    ...getAdapterOptions(definition),
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    // Autosave reports no failures, and would keep running in a tab that has lost the lock.
    extraLokiOptions: { autosave: false },
  });
  const memory = await WatermelonConnection.open(adapter, definition.tables);
  const loki = await new Promise<Loki>((resolve, reject) => {
    memory.database.adapter.unsafeExecute({ loki: resolve }).catch(reject);
  });
  // When IndexedDB fails to open, WatermelonDB silently substitutes an in-memory database.
  if (loki.persistenceAdapter.mode !== 'incremental') {
    throw new Error(`IndexedDB is unavailable for database "${definition.name}"`);
  }
  const save = (): Promise<void> =>
    new Promise((resolve, reject) => {
      loki.saveDatabase((cause) => {
        if (cause) reject(new Error(`Failed to save database "${definition.name}"`, { cause }));
        else resolve();
      });
    });
  return { memory, save };
}
