import type { AppSchema } from '@nozbe/watermelondb';
import {
  type Migration,
  type SchemaMigrations,
  schemaMigrations,
} from '@nozbe/watermelondb/Schema/migrations';

import type { Table } from '@/storage/table';

import { createSchema } from './row-codec';

export interface DatabaseDefinition {
  readonly name: string;
  readonly version: number;
  readonly tables: readonly Table[];
  /** Without this list, WatermelonDB empties the database whenever `version` changes. */
  readonly migrations?: Migration[];
}

interface AdapterOptions {
  readonly dbName: string;
  readonly schema: AppSchema;
  readonly migrations?: SchemaMigrations;
}

export function getAdapterOptions({
  name,
  version,
  tables,
  migrations,
}: DatabaseDefinition): AdapterOptions {
  return {
    dbName: name,
    schema: createSchema(version, tables),
    migrations: migrations && schemaMigrations({ migrations }),
  };
}
