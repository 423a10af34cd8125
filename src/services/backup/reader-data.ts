import type { ReaderData } from '@/domain/backup/backup';
import { resetDelivery } from '@/domain/reminders/delivery';
import { updatePracticeDay } from '@/services/practice-record-writes';
import {
  counterSessionsTable,
  customItemsTable,
  entitlementTable,
  favouritesTable,
  personalSetTable,
  pinnedChaptersTable,
  practiceMonthsTable,
  prayerSettingsTable,
  recitationPositionsTable,
  remindersTable,
  settingsTable,
} from '@/storage/reader-tables';
import { SINGLETON_KEY, type Table } from '@/storage/table';
import type { RowReader, Transaction } from '@/storage/transaction';

/** Every other reader table is backed up. Purchases are restored from the store instead. */
export const TABLES_EXCLUDED_FROM_BACKUP: readonly Table[] = [entitlementTable];

export function readReaderData(reader: RowReader): ReaderData {
  return {
    settings: reader.get(settingsTable, SINGLETON_KEY)?.overrides ?? {},
    prayerSettings: reader.get(prayerSettingsTable, SINGLETON_KEY) ?? null,
    customItems: reader.getAll(customItemsTable),
    favourites: reader.getAll(favouritesTable),
    personalSet: reader.getAll(personalSetTable),
    pinnedChapters: reader.getAll(pinnedChaptersTable),
    reminders: reader.getAll(remindersTable).map(({ scheduledIds, status, ...fields }) => fields),
    counterSessions: reader.getAll(counterSessionsTable),
    recitationPositions: reader.getAll(recitationPositionsTable),
    practiceDays: reader
      .getAll(practiceMonthsTable)
      .flatMap(({ days }) => Object.entries(days).map(([day, record]) => ({ day, ...record }))),
  };
}

/** Inserts and replaces rows, and removes none. */
export function writeReaderData(transaction: Transaction, data: ReaderData): void {
  function putChangedRows<Row extends object>(table: Table<Row>, rows: readonly Row[]): void {
    for (const row of rows) {
      if (transaction.get(table, table.getKey(row)) !== row) transaction.put(table, row);
    }
  }
  // A stored reminder keeps its row, and with it its notification ids.
  const newReminders = data.reminders.filter(({ id }) => !transaction.get(remindersTable, id));

  transaction.put(settingsTable, { overrides: data.settings });
  if (data.prayerSettings) transaction.put(prayerSettingsTable, data.prayerSettings);
  putChangedRows(customItemsTable, data.customItems);
  putChangedRows(favouritesTable, data.favourites);
  putChangedRows(personalSetTable, data.personalSet);
  putChangedRows(pinnedChaptersTable, data.pinnedChapters);
  putChangedRows(remindersTable, newReminders.map(resetDelivery));
  putChangedRows(counterSessionsTable, data.counterSessions);
  putChangedRows(recitationPositionsTable, data.recitationPositions);
  for (const { day, ...record } of data.practiceDays) {
    updatePracticeDay(transaction, day, () => record);
  }
}
