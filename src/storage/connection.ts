import type { RowKey, Table } from './table';

export interface RowChange {
  readonly table: Table;
  readonly key: RowKey;
  /** Null removes the row. */
  readonly row: object | null;
}

/** An open database whose rows are loaded. */
export interface Connection {
  getRows(table: Table): readonly object[];
  /** Resolves once all of `changes` are durable, or rejects and applies none. */
  commit(changes: readonly RowChange[]): Promise<void>;
}

/** Lets the book be read while the reader's database will not open. Every write fails. */
export const UNAVAILABLE_CONNECTION: Connection = {
  getRows: () => [],
  commit: () => Promise.reject(new Error('Cannot commit: the database is not open')),
};
