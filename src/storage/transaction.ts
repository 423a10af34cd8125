import type { RowChange } from './connection';
import type { RowKey, Table } from './table';

export interface RowReader {
  get<Row extends object, Key extends RowKey>(table: Table<Row, Key>, key: Key): Row | undefined;
  getAll<Row extends object>(table: Table<Row>): Row[];
}

/** Uncommitted changes on top of `parent`. Reads see the transaction's own writes. */
export class Transaction implements RowReader {
  private readonly rowsByTable = new Map<Table, Map<RowKey, object | null>>();

  constructor(private readonly parent: RowReader) {}

  get<Row extends object, Key extends RowKey>(table: Table<Row, Key>, key: Key): Row | undefined {
    const row = this.getChangedRows(table).get(key);
    return row === undefined ? this.parent.get(table, key) : (row ?? undefined);
  }

  getAll<Row extends object>(table: Table<Row>): Row[] {
    const changedRows = this.getChangedRows(table);
    const parentRows = this.parent.getAll(table);
    if (changedRows.size === 0) return parentRows;
    return [
      ...parentRows.filter((row) => !changedRows.has(table.getKey(row))),
      ...[...changedRows.values()].filter((row) => row !== null),
    ];
  }

  /** Inserts `row`, or replaces the row that has its key. */
  put<Row extends object>(table: Table<Row>, row: NoInfer<Row>): void {
    this.getChangedRows(table).set(table.getKey(row), row);
  }

  remove<Key extends RowKey>(table: Table<object, Key>, key: Key): void {
    this.getChangedRows(table).set(key, null);
  }

  replaceAll<Row extends object>(table: Table<Row>, rows: readonly NoInfer<Row>[]): void {
    this.getAll(table).forEach((row) => this.remove(table, table.getKey(row)));
    rows.forEach((row) => this.put(table, row));
  }

  /** Runs `mutate` in a nested transaction, whose changes are discarded if it throws. */
  runNested<Result>(mutate: (transaction: Transaction) => Result): Result {
    const nested = new Transaction(this);
    const result = mutate(nested);
    nested.getChanges().forEach(({ table, key, row }) => this.getChangedRows(table).set(key, row));
    return result;
  }

  getChanges(): RowChange[] {
    return [...this.rowsByTable].flatMap(([table, rows]) =>
      Array.from(rows, ([key, row]) => ({ table, key, row })),
    );
  }

  private getChangedRows<Row extends object>(table: Table<Row>): Map<RowKey, Row | null> {
    if (!this.rowsByTable.has(table)) this.rowsByTable.set(table, new Map());
    return this.rowsByTable.get(table) as Map<RowKey, Row | null>;
  }
}
