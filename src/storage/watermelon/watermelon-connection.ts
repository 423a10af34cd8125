import { Database, type DatabaseAdapter, Model } from '@nozbe/watermelondb';

import type { Connection, RowChange } from '@/storage/connection';
import type { RowKey, Table } from '@/storage/table';

import { LoadedTable } from './loaded-table';

function createModelClass({ name }: Table): typeof Model {
  return class extends Model {
    static override table = name;
  };
}

export class WatermelonConnection implements Connection {
  private constructor(
    readonly database: Database,
    private readonly loadedTables: ReadonlyMap<Table, LoadedTable>,
  ) {}

  static async open(
    adapter: DatabaseAdapter,
    tables: readonly Table[],
  ): Promise<WatermelonConnection> {
    const database = new Database({ adapter, modelClasses: tables.map(createModelClass) });
    const entries = await Promise.all(
      tables.map(async (table) => {
        const collection = database.get(table.name);
        const models = await collection.query().fetch();
        return [table, new LoadedTable(table, collection, models)] as const;
      }),
    );
    return new WatermelonConnection(database, new Map(entries));
  }

  getRows(table: Table): readonly object[] {
    return this.getLoadedTable(table).getRows();
  }

  getRow(table: Table, key: RowKey): object | null {
    return this.getLoadedTable(table).getRow(key);
  }

  commit(changes: readonly RowChange[]): Promise<void> {
    return this.database.write(async () => {
      const preparedChanges = changes.flatMap(
        ({ table, key, row }) => this.getLoadedTable(table).prepareChange(key, row) ?? [],
      );
      try {
        await this.database.batch(preparedChanges.map(({ model }) => model));
      } catch (error) {
        preparedChanges.forEach(({ onFailure }) => onFailure?.());
        throw error;
      }
      preparedChanges.forEach(({ onCommit }) => onCommit?.());
    });
  }

  private getLoadedTable(table: Table): LoadedTable {
    const loadedTable = this.loadedTables.get(table);
    if (!loadedTable) throw new Error(`Table "${table.name}" is not in this database's schema`);
    return loadedTable;
  }
}
