import { createObservable, type Unsubscribe } from '@/domain/observable';
import type { Ports } from '@/domain/ports/ports';
import { loadBook, type LoadedBook } from '@/storage/book/load-book';
import { type Connection, UNAVAILABLE_CONNECTION } from '@/storage/connection';
import { DatabaseLockedError, type Storage } from '@/storage/storage';
import { Store } from '@/storage/store';

import { Services } from './services';

export interface AppDependencies {
  readonly storage: Storage;
  readonly ports: Ports;
}

/** `locked`: another browser tab has the reader's database. */
export type DatabaseStatus = 'open' | 'locked' | 'failed';

export interface Launch {
  readonly databaseStatus: DatabaseStatus;
  /** Unless the database is open, the services serve the book and reject every write. */
  readonly services: Services;
  readonly startBackgroundWork: () => Unsubscribe;
}

/** Opens the databases and builds the services on them, again on each retry. */
export class Launcher {
  /** Null until the first launch has finished. */
  readonly current = createObservable<Launch | null>(null);
  private loadedBook: LoadedBook | undefined;

  constructor(private readonly dependencies: AppDependencies) {}

  /** Rejects only when the book itself cannot be loaded. */
  async launchApp({ shouldTakeOver = false } = {}): Promise<void> {
    const { storage, ports } = this.dependencies;
    const [loadedBook, { connection, databaseStatus }] = await Promise.all([
      this.loadedBook ?? loadBook(storage),
      this.openReaderDatabase(shouldTakeOver),
    ]);
    this.loadedBook = loadedBook;
    const services = new Services(loadedBook.book, new Store(connection), ports);
    const startBackgroundWork = (): Unsubscribe => {
      // Without the reader's rows, a sync would cancel every scheduled reminder.
      if (databaseStatus !== 'open') return services.startReadOnly();
      loadedBook.seedTables?.().catch(console.error);
      return services.start();
    };
    this.current.set({ databaseStatus, services, startBackgroundWork });
  }

  private async openReaderDatabase(
    shouldTakeOver: boolean,
  ): Promise<{ connection: Connection; databaseStatus: DatabaseStatus }> {
    const onLockLost = (): void => {
      const launch = this.current.get();
      if (launch) this.current.set({ ...launch, databaseStatus: 'locked' });
    };
    try {
      const connection = await this.dependencies.storage.openReaderDatabase({
        shouldTakeOver,
        onLockLost,
      });
      return { connection, databaseStatus: 'open' };
    } catch (error) {
      const isLocked = error instanceof DatabaseLockedError;
      if (!isLocked) console.error(error);
      return { connection: UNAVAILABLE_CONNECTION, databaseStatus: isLocked ? 'locked' : 'failed' };
    }
  }
}
