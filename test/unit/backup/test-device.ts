import type { ReaderData } from '@/domain/backup/backup';
import { serializeBackup } from '@/domain/backup/serialize-backup';
import { readReaderData, writeReaderData } from '@/services/backup/reader-data';
import { Store } from '@/storage/store';

import { EMPTY_READER_DATA } from '../../support/sample-reader-data';
import { createTestServices } from '../../support/test-services';

export function createBackupJson(data: Partial<ReaderData>) {
  return serializeBackup({ createdOn: '2027-01-08', data: { ...EMPTY_READER_DATA, ...data } });
}

/** Row order has no meaning, so comparisons sort by content. */
export function sortRows(data: ReaderData) {
  const getSortKey = (row: object) => JSON.stringify(row, Object.keys(row).sort());
  const compareRows = (a: object, b: object) => (getSortKey(a) < getSortKey(b) ? -1 : 1);
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.toSorted(compareRows) : value,
    ]),
  );
}

export async function createTestDevice(data?: Partial<ReaderData>) {
  const device = await createTestServices();
  const { services, ports, store, connection } = device;
  if (data) {
    await store.write((transaction) =>
      writeReaderData(transaction, { ...EMPTY_READER_DATA, ...data }),
    );
  }
  const pickFile = (content: string | Uint8Array) => {
    ports.files.selectedFile = Buffer.from(content);
    return services.backup.pickBackup();
  };
  return {
    ...device,
    pickFile,
    readStoredData: () => readReaderData(new Store(connection)),
    async exportFile() {
      await services.backup.exportBackup();
      return ports.files.exportedFiles.at(-1)!.json;
    },
    async restoreFile(content: string | Uint8Array) {
      await services.backup.restoreBackup((await pickFile(content))!);
    },
  };
}
