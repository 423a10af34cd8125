export type RowKey = string | number;
export type ColumnType = 'string' | 'number' | 'boolean' | 'json';

/** Describes how plain values of type `Row` are stored. Each field is a snake_case column. */
export interface Table<Row extends object = object, Key extends RowKey = RowKey> {
  readonly name: string;
  readonly columns: Readonly<Record<string, ColumnType>>;
  getKey(row: Row): Key;
}

/** The key of the only row of a singleton table. */
export const SINGLETON_KEY = 'singleton';

export function defineTable<Row extends object, Key extends RowKey>(
  name: string,
  getKey: (row: Row) => Key,
  columns: Readonly<Record<keyof NoInfer<Row>, ColumnType>>,
): Table<Row, Key> {
  return { name, getKey, columns };
}

export function defineSingletonTable<Row extends object>(
  name: string,
  columns: Readonly<Record<keyof Row, ColumnType>>,
): Table<Row, typeof SINGLETON_KEY> {
  return { name, getKey: () => SINGLETON_KEY, columns };
}
