import { createObservable, deriveObservable, type Observable } from '@/domain/observable';

import { type Connection, type RowChange, UNAVAILABLE_CONNECTION } from './connection';
import type { RowKey, Table } from './table';
import { type RowReader, Transaction } from './transaction';

interface QueuedWrite {
  /** Applies the write, and returns the callback that reports its success. */
  readonly apply: (transaction: Transaction) => () => void;
  readonly reject: (error: unknown) => void;
}

/** A database's committed rows as immutable values, and its only writer. */
export class Store implements RowReader {
  private readonly snapshots = new Map<Table, ReadonlyMap<RowKey, object>>();
  private readonly revision = createObservable(0);
  private readonly queue: QueuedWrite[] = [];
  private isWriting = false;

  constructor(private readonly connection: Connection) {}

  /** False when the database failed to open, and every table therefore reads as empty. */
  isOpen(): boolean {
    return this.connection !== UNAVAILABLE_CONNECTION;
  }

  get<Row extends object, Key extends RowKey>(table: Table<Row, Key>, key: Key): Row | undefined {
    return this.getSnapshot(table).get(key);
  }

  getAll<Row extends object>(table: Table<Row>): Row[] {
    return [...this.getSnapshot(table).values()];
  }

  observeTable<Row extends object, Key extends RowKey>(
    table: Table<Row, Key>,
  ): Observable<ReadonlyMap<Key, Row>> {
    return deriveObservable(this.revision, () => this.getSnapshot(table));
  }

  observeRow<Row extends object, Key extends RowKey>(
    table: Table<Row, Key>,
    key: Key,
  ): Observable<Row | undefined> {
    return deriveObservable(this.revision, () => this.get(table, key));
  }

  /**
   * Runs the synchronous `mutate` after every earlier write, and resolves with its result once its
   * changes are durable. Observers never see a change that failed to commit.
   */
  write<Result>(mutate: (transaction: Transaction) => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      const apply = (transaction: Transaction) => {
        const result = transaction.runNested(mutate);
        return () => resolve(result);
      };
      this.queue.push({ apply, reject });
      if (!this.isWriting) void this.drainQueue();
    });
  }

  // Writes that queue up during a commit share the next one, so fast taps never build a backlog.
  private async drainQueue(): Promise<void> {
    this.isWriting = true;
    while (this.queue.length > 0) {
      const writes = this.queue.splice(0);
      try {
        await this.commitWrites(writes);
      } catch (error) {
        writes.forEach(({ reject }) => reject(error));
      }
    }
    this.isWriting = false;
  }

  private async commitWrites(writes: readonly QueuedWrite[]): Promise<void> {
    const transaction = new Transaction(this);
    const successCallbacks: (() => void)[] = [];
    for (const { apply, reject } of writes) {
      try {
        successCallbacks.push(apply(transaction));
      } catch (error) {
        reject(error);
      }
    }
    const changes = transaction.getChanges();
    if (changes.length > 0) {
      await this.connection.commit(changes);
      this.publishChanges(changes);
    }
    successCallbacks.forEach((reportSuccess) => reportSuccess());
  }

  private publishChanges(changes: readonly RowChange[]): void {
    const copies = new Map<Table, Map<RowKey, object>>();
    for (const { table, key, row } of changes) {
      const rows = copies.get(table) ?? new Map(this.getSnapshot(table));
      copies.set(table, rows);
      if (row) rows.set(key, row);
      else rows.delete(key);
    }
    copies.forEach((rows, table) => this.snapshots.set(table, rows));
    this.revision.set(this.revision.get() + 1);
  }

  private getSnapshot<Row extends object, Key extends RowKey>(
    table: Table<Row, Key>,
  ): ReadonlyMap<Key, Row> {
    if (!this.snapshots.has(table)) {
      const rows = this.connection.getRows(table) as readonly Row[];
      this.snapshots.set(table, new Map(rows.map((row) => [table.getKey(row), row])));
    }
    return this.snapshots.get(table) as ReadonlyMap<Key, Row>;
  }
}
