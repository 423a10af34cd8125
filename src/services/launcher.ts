import { createObservable, type Unsubscribe } from '@/domain/observable';
import type { Ports } from '@/domain/ports/ports';
import { loadBook, type LoadedBook } from '@/storage/book/load-book';
import { UNAVAILABLE_CONNECTION } from '@/storage/connection';
import { prayerSettingsTable, settingsTable } from '@/storage/reader-tables';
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
  private pendingLaunch: Promise<void> | undefined;

  constructor(private readonly dependencies: AppDependencies) {}

  /**
   * Takes the database over if the current launch is locked. Rejects only when the book itself
   * cannot be loaded. Concurrent calls share one launch, so that there is never a second writer.
   */
  launchApp(): Promise<void> {
    this.pendingLaunch ??= this.runLaunch().finally(() => {
      this.pendingLaunch = undefined;
    });
    return this.pendingLaunch;
  }

  private async runLaunch(): Promise<void> {
    const { storage, ports } = this.dependencies;
    const [loadedBook, { store, databaseStatus }] = await Promise.all([
      this.loadedBook ?? loadBook(storage),
      this.openReaderStore(),
    ]);
    this.loadedBook = loadedBook;
    const services = new Services(loadedBook.book, store, ports);
    const startBackgroundWork = (): Unsubscribe => {
      // Without the reader's rows, a sync would cancel every scheduled reminder.
      if (databaseStatus !== 'open') return services.startReadOnly();
      loadedBook.seedTables?.().catch(console.error);
      return services.start();
    };
    this.current.set({ databaseStatus, services, startBackgroundWork });
  }

  private async openReaderStore(): Promise<{ store: Store; databaseStatus: DatabaseStatus }> {
    const { storage } = this.dependencies;
    const shouldTakeOver = this.current.get()?.databaseStatus === 'locked';
    const onLockLost = (): void => {
      const launch = this.current.get();
      if (launch) this.current.set({ ...launch, databaseStatus: 'locked' });
    };
    try {
      const store = new Store(await storage.openReaderDatabase({ shouldTakeOver, onLockLost }));
      // Rows are decoded on first read. Every screen needs these, so a corrupt one fails the open.
      store.getAll(settingsTable);
      store.getAll(prayerSettingsTable);
      return { store, databaseStatus: 'open' };
    } catch (error) {
      const isLocked = error instanceof DatabaseLockedError;
      if (!isLocked) console.error(error);
      const store = new Store(UNAVAILABLE_CONNECTION);
      return { store, databaseStatus: isLocked ? 'locked' : 'failed' };
    }
  }
}
