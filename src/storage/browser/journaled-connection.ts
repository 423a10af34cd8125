import type { Connection, RowChange } from '@/storage/connection';
import type { Table } from '@/storage/table';
import type { DatabaseDefinition } from '@/storage/watermelon/database-definition';

import { Journal } from './journal';
import { type IndexedDbDatabase, openIndexedDb } from './open-indexed-db';

const CHECKPOINT_DELAY_MS = 1000;

/** WatermelonDB empties a database that a newer release wrote, as after a rolled-back deployment. */
function rejectDowngrade({ name, version }: DatabaseDefinition): void {
  const storageKey = `${name}.version`;
  const storedVersion = Number(localStorage.getItem(storageKey));
  if (storedVersion > version) {
    throw new Error(`Database "${name}" has version ${storedVersion}, expected at most ${version}`);
  }
  if (storedVersion < version) localStorage.setItem(storageKey, String(version));
}

/**
 * A closing page does not wait for IndexedDB. Each commit is therefore journaled at once, saved to
 * IndexedDB at the next pause, and replayed on the next start if that save never finished.
 */
export class JournaledConnection implements Connection {
  private checkpointTimer: ReturnType<typeof setTimeout> | undefined;
  private commitCount = 0;

  private constructor(
    private readonly database: IndexedDbDatabase,
    private readonly journal: Journal,
    private readonly lockSignal: AbortSignal,
  ) {}

  /** The connection stops writing once `lockSignal` aborts. */
  static async open(
    definition: DatabaseDefinition,
    lockSignal: AbortSignal,
  ): Promise<JournaledConnection> {
    rejectDowngrade(definition);
    const journal = new Journal(definition);
    const connection = new JournaledConnection(
      await openIndexedDb(definition),
      journal,
      lockSignal,
    );
    lockSignal.throwIfAborted();
    const unsavedChanges = journal.getChanges();
    if (unsavedChanges.length > 0) await connection.commit(unsavedChanges);
    return connection;
  }

  getRows(table: Table): readonly object[] {
    return this.database.memory.getRows(table);
  }

  async commit(changes: readonly RowChange[]): Promise<void> {
    this.lockSignal.throwIfAborted();
    const { memory } = this.database;
    const rollback = changes.map(({ table, key }) => ({
      table,
      key,
      row: memory.getRow(table, key),
    }));
    await memory.commit(changes);
    // Another tab can have taken over the journal during the await.
    this.lockSignal.throwIfAborted();
    this.commitCount += 1;
    if (this.journal.tryAppend(changes)) return this.scheduleCheckpoint();

    // A restored backup can exceed localStorage's quota, and then has to wait for IndexedDB.
    try {
      await this.saveCheckpoint();
    } catch (error) {
      await memory.commit(rollback);
      throw error;
    }
  }

  private scheduleCheckpoint(): void {
    clearTimeout(this.checkpointTimer);
    this.checkpointTimer = setTimeout(() => {
      // After a failure the journal still holds the rows, and the next commit retries.
      if (!this.lockSignal.aborted) this.saveCheckpoint().catch(console.error);
    }, CHECKPOINT_DELAY_MS);
  }

  private async saveCheckpoint(): Promise<void> {
    const savedCommitCount = this.commitCount;
    await this.database.save();
    if (savedCommitCount === this.commitCount && !this.lockSignal.aborted) this.journal.clear();
  }
}
