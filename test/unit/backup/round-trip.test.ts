import fc from 'fast-check';

import { MAX_BACKUP_BYTES, type ReaderData } from '@/domain/backup/backup';
import { TARGET_RANGE } from '@/domain/counting/counter-session';
import { CUSTOM_ITEM_MAX_LENGTHS, MAX_CUSTOM_ITEM_COUNT } from '@/domain/custom-items/limits';
import { DAILY_SET_IDS } from '@/domain/practice/daily-set';
import { MAX_LABEL_LENGTH, MAX_REMINDER_COUNT } from '@/domain/reminders/reminder';
import { resolveSettings } from '@/domain/settings/settings';
import { addDays } from '@/domain/time/day-key';
import { TABLES_EXCLUDED_FROM_BACKUP } from '@/services/backup/reader-data';
import { READER_DATABASE } from '@/storage/reader-database';
import { entitlementTable } from '@/storage/reader-tables';

import { book } from '../../support/book';
import { SAMPLE_READER_DATA, SAMPLE_REMINDER } from '../../support/sample-reader-data';
import { arbitraryReaderData } from './arbitrary-reader-data';
import { createBackupJson, createTestDevice, sortRows } from './test-device';

async function transferToEmptyDevice(data: Partial<ReaderData>) {
  const json = await (await createTestDevice(data)).exportFile();
  const target = await createTestDevice();
  await target.restoreFile(json);
  return { json, target };
}

/** Every limit reached, every item counted twice on each retained day, and 30 years of record. */
function createLargestData(): ReaderData {
  const now = 1_799_000_000_000;
  const { max } = TARGET_RANGE;
  // U+FDFA takes three bytes, the most that UTF-8 spends on one UTF-16 code unit.
  const createText = (length: number) => '\uFDFA'.repeat(length);
  const createDays = (length: number) =>
    Array.from({ length }, (_, index) => addDays('2027-01-08', -index));
  const customItems = Array.from({ length: MAX_CUSTOM_ITEM_COUNT }, (_, index) => ({
    id: now + index,
    text: createText(CUSTOM_ITEM_MAX_LENGTHS.text),
    title: createText(CUSTOM_ITEM_MAX_LENGTHS.title),
    source: createText(CUSTOM_ITEM_MAX_LENGTHS.source),
    repeat: max,
    updatedAt: now,
  }));
  const itemIds = [...book.items, ...customItems].map(({ id }) => id);
  const fullSession = { target: max, count: max, completedAt: now, updatedAt: now };
  const sets = Object.fromEntries(DAILY_SET_IDS.map((setId) => [setId, 'completed']));
  return {
    ...SAMPLE_READER_DATA,
    customItems,
    favourites: itemIds.map((itemId) => ({ itemId, createdAt: now })),
    personalSet: itemIds.map((itemId, position) => ({ itemId, position, repeat: max })),
    pinnedChapters: book.chapters.map(({ id }) => ({ chapterId: id, createdAt: now })),
    reminders: Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => ({
      ...SAMPLE_REMINDER,
      id: `r_${now + index}`,
      label: '🤲'.repeat(MAX_LABEL_LENGTH),
    })),
    counterSessions: createDays(4).flatMap((day) =>
      itemIds.flatMap((itemId) => [
        { ...fullSession, itemId, day, occasion: null },
        { ...fullSession, itemId, day, occasion: 'personal' as const },
      ]),
    ),
    practiceDays: createDays(30 * 366).map((day) => ({ day, tapCount: 99_999, sets })),
  };
}

test('any data comes back whole on an empty device', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryReaderData, async (data) => {
      const { target } = await transferToEmptyDevice(data);

      expect(sortRows(target.readStoredData())).toEqual(sortRows(data));
    }),
  );
});

test('every reader table is either backed up or explicitly excluded', async () => {
  const { target } = await transferToEmptyDevice(SAMPLE_READER_DATA);

  const emptyTables = READER_DATABASE.tables.filter(
    (table) => target.connection.getRows(table).length === 0,
  );

  expect(emptyTables).toEqual(TABLES_EXCLUDED_FROM_BACKUP);
});

test('every setting is backed up', async () => {
  const settings = resolveSettings({}, 'ar');

  const { target } = await transferToEmptyDevice({ settings });

  expect(target.readStoredData().settings).toEqual(settings);
});

test('the largest data that the app allows gives a backup that it accepts', async () => {
  const { json, target } = await transferToEmptyDevice(createLargestData());

  expect(Buffer.byteLength(json)).toBeLessThanOrEqual(MAX_BACKUP_BYTES);
  // A failing toBe would diff 20 MB.
  expect((await target.exportFile()) === json).toBe(true);
}, 120_000);

test('a backup has no entitlement, notification ids or delivery status', async () => {
  const device = await createTestDevice(SAMPLE_READER_DATA);
  await device.store.write((transaction) =>
    transaction.put(entitlementTable, {
      adsRemoved: true,
      plan: 'lifetime',
      expiresAt: null,
      lastCheckedAt: 1,
    }),
  );

  expect(await device.exportFile()).not.toMatch(/adsRemoved|lifetime|scheduledIds|status/);
});

test('a backup is named after the local date', async () => {
  const { ports, exportFile } = await createTestDevice();
  ports.clock.setTime('2027-01-08T22:00:00Z');
  ports.clock.timeZone = 'Asia/Jakarta';

  await exportFile();

  expect(ports.files.exportedFiles[0]!.fileName).toBe('hisn-al-muslim-backup-2027-01-09.json');
});

test('a backup omits the counts of a deleted custom item', async () => {
  const orphanSession = { ...SAMPLE_READER_DATA.counterSessions[1]!, itemId: 1_799_999_999_999 };
  const device = await createTestDevice({ counterSessions: [orphanSession] });

  const backup = await device.pickFile(await device.exportFile());

  expect(backup).toMatchObject({ unknownCount: 0, data: { counterSessions: [] } });
});

describe('a backup re-saved by an editor restores the same', () => {
  const json = createBackupJson(SAMPLE_READER_DATA);
  const reverseKeys = (_key: string, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const escapeCodeUnit = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

  test.each([
    ['a byte-order mark', `\uFEFF${json}`],
    ['CRLF line ends', json.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(json), null, '\t')],
    ['no whitespace', JSON.stringify(JSON.parse(json))],
    ['another key order', JSON.stringify(JSON.parse(json), reverseKeys)],
    ['escaped non-ASCII characters', json.replace(/[\u0080-\uFFFF]/g, escapeCodeUnit)],
  ])('with %s', async (_description, content) => {
    const device = await createTestDevice();

    await device.restoreFile(content);

    expect(device.readStoredData()).toEqual(SAMPLE_READER_DATA);
  });
});
