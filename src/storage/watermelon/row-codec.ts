import { type AppSchema, appSchema, type Model, tableSchema } from '@nozbe/watermelondb';

import type { Table } from '@/storage/table';

type ColumnValue = string | number | boolean | null;

export interface RowCodec {
  decode(model: Model): object;
  encode(row: object): Record<string, ColumnValue>;
}

function getColumnName(field: string): string {
  // WatermelonDB reserves `id` for the record's key, which is always a string.
  if (field === 'id') return 'entity_id';
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

const SURROGATE_PAIR_OR_UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

// On iOS, WatermelonDB truncates a string at a NUL, and one lone surrogate fails the whole batch.
function removeUnstorableCharacters(value: ColumnValue): ColumnValue {
  return typeof value === 'string' ? value.replace(SURROGATE_PAIR_OR_UNSTORABLE, '$1') : value;
}

export function createSchema(version: number, tables: readonly Table[]): AppSchema {
  return appSchema({
    version,
    tables: tables.map(({ name, columns }) =>
      tableSchema({
        name,
        columns: Object.entries(columns).map(([field, type]) => ({
          name: getColumnName(field),
          type: type === 'json' ? 'string' : type,
          // WatermelonDB requires these two columns to be non-null.
          isOptional: field !== 'createdAt' && field !== 'updatedAt',
        })),
      }),
    ),
  });
}

export function createRowCodec(table: Table): RowCodec {
  const columns = Object.entries(table.columns).map(([field, type]) => ({
    field,
    name: getColumnName(field),
    isJson: type === 'json',
  }));
  return {
    decode(model) {
      const row: Record<string, unknown> = {};
      for (const { field, name, isJson } of columns) {
        const value = model._getRaw(name);
        row[field] = isJson ? JSON.parse(String(value)) : value;
      }
      return row;
    },
    encode(row) {
      const values: Record<string, ColumnValue> = {};
      for (const { field, name, isJson } of columns) {
        const value = (row as Record<string, ColumnValue>)[field] ?? null;
        values[name] = isJson ? JSON.stringify(value) : removeUnstorableCharacters(value);
      }
      return values;
    },
  };
}
