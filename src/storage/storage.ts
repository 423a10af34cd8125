import type { Book } from '@/domain/book/book';

import type { Connection } from './connection';

export class DatabaseLockedError extends Error {}

export interface BookAsset {
  readonly hash: string;
  load(): Promise<Book>;
}

export interface OpenOptions {
  /** Takes the database from another browser tab instead of throwing DatabaseLockedError. */
  readonly shouldTakeOver: boolean;
  readonly onLockLost: () => void;
}

/** The book and the reader's data are separate databases, so reloading one cannot harm the other. */
export interface Storage {
  readonly bookAsset: BookAsset;
  openBookDatabase(): Promise<Connection>;
  openReaderDatabase(options: OpenOptions): Promise<Connection>;
}
