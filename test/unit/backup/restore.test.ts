import fc from 'fast-check';

import { MAX_BACKUP_BYTES } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backup-error';
import { mergeReaderData } from '@/domain/backup/merge-reader-data';

import { failNextBatch } from '../../support/databases';
import {
  EMPTY_READER_DATA,
  SAMPLE_CUSTOM_ITEM,
  SAMPLE_READER_DATA,
  SAMPLE_REMINDER,
} from '../../support/sample-reader-data';
import { arbitraryReaderData } from './arbitrary-reader-data';
import { createBackupJson, createTestDevice, sortRows } from './test-device';

const SAMPLE_JSON = createBackupJson(SAMPLE_READER_DATA);
const SAMPLE_BYTES = Buffer.from(SAMPLE_JSON);

/** `path` has the form `reminders[0].hour`. An undefined `value` removes the field. */
function replaceField(path: string, value: unknown) {
  const root = JSON.parse(SAMPLE_JSON);
  const keys = path.match(/\w+/g)!;
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], root);
  parent[keys.at(-1)!] = value;
  return JSON.stringify(root);
}

function listPaths(node: unknown): string[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) => [
    key,
    ...listPaths(child).map((path) => `${key}.${path}`),
  ]);
}

function createReminders(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...SAMPLE_REMINDER,
    id: `r_${index}`,
    label: `Reminder ${index}`,
  }));
}

afterEach(() => jest.restoreAllMocks());

test('a cancelled picker gives no backup', async () => {
  const { services } = await createTestDevice();

  expect(await services.backup.pickBackup()).toBeNull();
});

test('picking a backup writes nothing', async () => {
  const device = await createTestDevice();

  await device.pickFile(SAMPLE_JSON);

  expect(device.readStoredData()).toEqual(EMPTY_READER_DATA);
});

test('a restore is one commit', async () => {
  const device = await createTestDevice();
  const commit = jest.spyOn(device.connection, 'commit');

  await device.restoreFile(SAMPLE_JSON);

  expect(commit).toHaveBeenCalledTimes(1);
});

test('a restore whose commit fails changes nothing', async () => {
  const device = await createTestDevice({ settings: { fontSize: 16 } });
  const storedData = device.readStoredData();
  failNextBatch();

  await expect(device.restoreFile(SAMPLE_JSON)).rejects.toThrow('disk full');

  expect(device.readStoredData()).toEqual(storedData);
});

test('a write made while the confirmation is open survives the restore', async () => {
  const { services, pickFile } = await createTestDevice();
  const backup = await pickFile(SAMPLE_JSON);
  await services.settings.updateSettings({ theme: 'dark' });

  await services.backup.restoreBackup(backup!);

  expect(services.settings.current.get()).toMatchObject({ theme: 'dark', fontSize: 28 });
});

test('restored reminders are scheduled without a restart', async () => {
  const { services, ports, restoreFile } = await createTestDevice();
  await ports.notifier.requestPermission();
  const stopServices = services.start();
  await services.reminderSync.sync();
  const scheduled = new Promise<void>((resolve) => {
    services.reminders.all.subscribe(() => {
      if (services.reminders.all.get()[0]?.status === 'scheduled') resolve();
    });
  });

  await restoreFile(SAMPLE_JSON);
  await scheduled;
  stopServices();

  expect(await ports.notifier.listPendingIds()).toHaveLength(SAMPLE_REMINDER.days.length);
  expect(services.reminders.all.get().map(({ status }) => status)).toEqual(['scheduled', 'off']);
});

describe('items and chapters that this edition lacks', () => {
  const json = createBackupJson({
    favourites: [751, 9991, 9992].map((itemId) => ({ itemId, createdAt: 1 })),
    personalSet: [{ itemId: 9991, position: 0, repeat: 1 }],
    pinnedChapters: [{ chapterId: 133, createdAt: 1 }],
    reminders: [{ ...SAMPLE_REMINDER, chapterId: 133 }],
  });

  test('are counted once each', async () => {
    const device = await createTestDevice();

    expect(await device.pickFile(json)).toMatchObject({ unknownCount: 3 });
  });

  test('are left out, and the rest is restored', async () => {
    const device = await createTestDevice();

    await device.restoreFile(json);

    expect(device.readStoredData()).toEqual({
      ...EMPTY_READER_DATA,
      favourites: [{ itemId: 751, createdAt: 1 }],
      reminders: [{ ...SAMPLE_REMINDER, chapterId: null }],
    });
  });
});

describe('limits', () => {
  test('a restore may reach 20 reminders', async () => {
    const device = await createTestDevice({ reminders: createReminders(18) });

    await device.restoreFile(SAMPLE_JSON);

    expect(device.readStoredData().reminders).toHaveLength(20);
  });

  test('a backup that would make 21 reminders is refused', async () => {
    const device = await createTestDevice({ reminders: createReminders(19) });

    await expect(device.pickFile(SAMPLE_JSON)).rejects.toMatchObject({
      problem: { kind: 'tooManyReminders', count: 21 },
    });
  });

  test('a backup that would make 1,001 custom items is refused', async () => {
    const customItems = Array.from({ length: 1000 }, (_, index) => ({
      ...SAMPLE_CUSTOM_ITEM,
      id: SAMPLE_CUSTOM_ITEM.id + 1 + index,
    }));
    const device = await createTestDevice({ customItems });

    await expect(device.pickFile(SAMPLE_JSON)).rejects.toMatchObject({
      problem: { kind: 'tooManyCustomItems', count: 1001 },
    });
  });

  test('the transaction checks the limits again', async () => {
    const device = await createTestDevice({ reminders: createReminders(18) });
    const backup = await device.pickFile(SAMPLE_JSON);
    await device.restoreFile(createBackupJson({ reminders: createReminders(19) }));

    await expect(device.services.backup.restoreBackup(backup!)).rejects.toThrow(BackupError);

    expect(device.readStoredData().favourites).toEqual([]);
  });
});

test.each([
  ['a file over 20 MB', 'tooLarge', SAMPLE_JSON.padEnd(MAX_BACKUP_BYTES + 1)],
  ['a picture', 'notUtf8', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['a UTF-16 backup', 'notUtf8', Buffer.from(`\uFEFF${SAMPLE_JSON}`, 'utf16le')],
  ['plain text', 'foreign', 'Shopping list'],
  ['the JSON of another app', 'foreign', '{"version": 7, "favourites": []}'],
  ['a JSON array', 'foreign', '[]'],
  ['JSON null', 'foreign', 'null'],
  ['a newer backup', 'newerVersion', '{"format": "hisn-al-muslim-backup", "version": 2}'],
])('%s is refused as %s', async (_description, kind, content) => {
  const device = await createTestDevice();

  await expect(device.pickFile(content)).rejects.toMatchObject({ problem: { kind } });
});

test('a file cut at any byte is refused as invalid JSON', async () => {
  const device = await createTestDevice();
  const problemKinds = new Set();

  for (let length = 0; length <= SAMPLE_BYTES.lastIndexOf('}'); length += 1) {
    const cutFile = SAMPLE_BYTES.subarray(0, length);
    problemKinds.add(await device.pickFile(cutFile).catch(({ problem }) => problem.kind));
  }

  expect([...problemKinds]).toEqual(['invalidJson']);
});

test.each([
  ['version', '1'],
  ['favourites', undefined],
  ['entitlement', { adsRemoved: true }],
  ['settings.fontSize', 23],
  ['settings.language', 'fr'],
  ['prayerSettings.location.timeZone', ''],
  ['prayerSettings.location.latitude', 91],
  ['prayerSettings.offsetMinutes.fajr', 100_000],
  ['prayerSettings.offsetMinutes.isha', undefined],
  ['customItems[0].id', 751],
  ['customItems[0].text', ' '],
  ['customItems[0].text', 'x'.repeat(5001)],
  ['customItems[0].text', 'text\u0000'],
  ['customItems[0].repeat', 0],
  ['customItems[1]', SAMPLE_CUSTOM_ITEM],
  ['reminders[0].label', 'x'.repeat(41)],
  ['reminders[0].hour', 24],
  ['reminders[0].days', []],
  ['reminders[0].days', [2, 2]],
  ['counterSessions[0].count', -1],
  ['counterSessions[0].count', 1.5],
  ['practiceDays[0].day', '2027-02-30'],
  ['practiceDays[0].sets.evening', 'done'],
])('an invalid %s is refused by its path (case %#)', async (path, value) => {
  const device = await createTestDevice();

  await expect(device.pickFile(replaceField(path, value))).rejects.toMatchObject({
    problem: { kind: 'invalidField', path },
  });
});

test('a mutated file is restored whole or changes nothing', async () => {
  const withSplicedBytes = fc
    .tuple(fc.nat(SAMPLE_BYTES.length), fc.nat(3), fc.uint8Array({ maxLength: 2 }))
    .map(([start, removedCount, insertedBytes]) =>
      Buffer.from([...SAMPLE_BYTES].toSpliced(start, removedCount, ...insertedBytes)),
    );
  const withReplacedField = fc
    .tuple(
      fc.constantFrom(...listPaths(JSON.parse(SAMPLE_JSON))),
      fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.nat(50), fc.constant(undefined)),
    )
    .map(([path, value]) => replaceField(path, value));
  const outcomes = new Set<string>();

  await fc.assert(
    fc.asyncProperty(
      arbitraryReaderData,
      fc.oneof(withSplicedBytes, withReplacedField),
      async (localData, content) => {
        const device = await createTestDevice(localData);

        const [result] = await Promise.allSettled([device.restoreFile(content)]);

        outcomes.add(result.status);
        if (result.status === 'rejected') expect(result.reason).toBeInstanceOf(BackupError);
        const expectedData =
          result.status === 'rejected'
            ? localData
            : mergeReaderData(localData, (await device.pickFile(content))!.data);
        expect(sortRows(device.readStoredData())).toEqual(sortRows(expectedData));
      },
    ),
    { numRuns: 200 },
  );

  expect(outcomes).toEqual(new Set(['fulfilled', 'rejected']));
}, 120_000);
