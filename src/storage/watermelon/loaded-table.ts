import type { Collection, Model } from '@nozbe/watermelondb';

import type { RowKey, Table } from '@/storage/table';

import { createRowCodec, type RowCodec } from './row-codec';

export interface PreparedChange {
  readonly model: Model;
  readonly onCommit?: () => void;
  readonly onFailure?: () => void;
}

/** One table's WatermelonDB models, read and written as plain rows. */
export class LoadedTable {
  private readonly codec: RowCodec;
  private readonly modelsById: Map<string, Model>;

  constructor(
    table: Table,
    private readonly collection: Collection<Model>,
    models: readonly Model[],
  ) {
    this.codec = createRowCodec(table);
    this.modelsById = new Map(models.map((model) => [model.id, model]));
  }

  getRows(): object[] {
    return Array.from(this.modelsById.values(), (model) => this.codec.decode(model));
  }

  getRow(key: RowKey): object | null {
    const model = this.modelsById.get(String(key));
    return model ? this.codec.decode(model) : null;
  }

  /** Returns null when the change removes a row that does not exist. */
  prepareChange(key: RowKey, row: object | null): PreparedChange | null {
    const id = String(key);
    const model = this.modelsById.get(id);
    if (!model) return row && this.prepareCreate(id, row);

    // A failed batch leaves its values in the cached model.
    const previousRaw = { ...model._raw };
    const onFailure = (): void => void Object.assign(model._raw, previousRaw);
    if (!row) {
      const onCommit = (): void => void this.modelsById.delete(id);
      return { model: model.prepareDestroyPermanently(), onCommit, onFailure };
    }
    const values = Object.entries(this.codec.encode(row));
    model.prepareUpdate(() => values.forEach(([column, value]) => model._setRaw(column, value)));
    return { model, onFailure };
  }

  private prepareCreate(id: string, row: object): PreparedChange {
    const model = this.collection.prepareCreateFromDirtyRaw({ ...this.codec.encode(row), id });
    return { model, onCommit: () => this.modelsById.set(id, model) };
  }
}
