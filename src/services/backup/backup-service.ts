import { type Backup, MAX_BACKUP_BYTES, type ReaderData } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backup-error';
import { assertWithinLimits, mergeReaderData } from '@/domain/backup/merge-reader-data';
import { removeUnknownReferences, type ResolvedData } from '@/domain/backup/references';
import { getBackupFileName, serializeBackup } from '@/domain/backup/serialize-backup';
import type { Book } from '@/domain/book/book';
import type { Ports } from '@/domain/ports/ports';
import { getZonedTime } from '@/domain/time/zoned-time';
import type { Store } from '@/storage/store';
import type { RowReader } from '@/storage/transaction';

import { readReaderData, writeReaderData } from './reader-data';

export type ValidatedBackup = Backup & ResolvedData;

function mergeWithStoredData(reader: RowReader, backupData: ReaderData): ReaderData {
  const mergedData = mergeReaderData(readReaderData(reader), backupData);
  assertWithinLimits(mergedData);
  return mergedData;
}

export class BackupService {
  constructor(
    private readonly book: Book,
    private readonly store: Store,
    private readonly ports: Pick<Ports, 'clock' | 'files'>,
  ) {}

  /** False while the database is not open, when an export would be an empty backup. */
  isAvailable(): boolean {
    return this.store.isOpen();
  }

  async exportBackup(): Promise<void> {
    const { clock, files } = this.ports;
    // Reading inside the writer includes the taps that are still queued.
    const storedData = await this.store.write(readReaderData);
    const backup = {
      createdOn: getZonedTime(clock.getNow(), clock.getTimeZone()).day,
      // The counts of a deleted custom item stay in their table for a few days.
      data: removeUnknownReferences(storedData, this.book).data,
    };
    await files.exportJsonFile(getBackupFileName(backup), serializeBackup(backup));
  }

  /** Writes nothing. Resolves with null if the picker is cancelled; rejects with BackupError. */
  async pickBackup(): Promise<ValidatedBackup | null> {
    const result = await this.ports.files.pickFile(MAX_BACKUP_BYTES);
    if (result.status === 'cancelled') return null;
    if (result.status === 'too-large') throw new BackupError({ kind: 'tooLarge' });
    const { parseBackup } = await import('@/domain/validators');
    const { createdOn, data } = parseBackup(result.bytes);
    const resolvedData = removeUnknownReferences(data, this.book);
    // A dry run, so that a passed limit is reported before the reader is asked.
    mergeWithStoredData(this.store, resolvedData.data);
    return { createdOn, ...resolvedData };
  }

  /** One transaction. The reminder sync observes the table, and schedules the new rows. */
  restoreBackup({ data }: ValidatedBackup): Promise<void> {
    return this.store.write((transaction) =>
      writeReaderData(transaction, mergeWithStoredData(transaction, data)),
    );
  }
}
