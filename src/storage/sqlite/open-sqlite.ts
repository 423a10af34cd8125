import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import {
  type DatabaseDefinition,
  getAdapterOptions,
} from '@/storage/watermelon/database-definition';
import { WatermelonConnection } from '@/storage/watermelon/watermelon-connection';

export async function openSqlite(definition: DatabaseDefinition): Promise<WatermelonConnection> {
  // JSI mode needs a config plugin that adds simdjson twice and breaks the iOS pods.
  const adapter = new SQLiteAdapter({ ...getAdapterOptions(definition), jsi: false });
  await adapter.initializingPromise;
  return WatermelonConnection.open(adapter, definition.tables);
}
