import * as readerTables from './reader-tables';
import type { DatabaseDefinition } from './watermelon/database-definition';

/** Any change to a table or column in reader-tables.ts needs a new `version` and a migration. */
export const READER_DATABASE: DatabaseDefinition = {
  name: 'hisn-reader',
  version: 1,
  tables: Object.values(readerTables),
  migrations: [],
};
