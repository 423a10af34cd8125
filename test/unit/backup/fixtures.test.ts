// Never regenerate these files. When a test here fails, add a migration or a format upgrade.
import { once } from 'node:events';
import { copyFileSync, readFileSync } from 'node:fs';

import { readReaderData } from '@/services/backup/reader-data';
import { READER_DATABASE } from '@/storage/reader-database';
import { entitlementTable } from '@/storage/reader-tables';
import { openSqlite } from '@/storage/sqlite/open-sqlite';
import { Store } from '@/storage/store';

import { createDatabaseName, openBrowserDatabase } from '../../support/databases';
import { createTestDevice, sortRows } from './test-device';

describe.each(['format-1'])('%s', (format) => {
  const directory = `test/fixtures/${format}`;
  const backupJson = readFileSync(`${directory}/backup.json`, 'utf8');
  const { format: formatName, version, createdOn, ...expectedData } = JSON.parse(backupJson);

  async function openSqliteFixture() {
    const name = createDatabaseName();
    copyFileSync(`${directory}/reader.db`, name);
    return new Store(await openSqlite({ ...READER_DATABASE, name }));
  }

  async function installBrowserFixture() {
    const fixture = JSON.parse(readFileSync(`${directory}/browser-storage.json`, 'utf8'));
    for (const [key, value] of Object.entries<string>(fixture.localStorage)) {
      localStorage.setItem(key, value);
    }
    const { name, objectStore, records } = fixture.indexedDb;
    const request = indexedDB.open(name, 1);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore(objectStore, { keyPath: 'key' });
      records.forEach((record: object) => store.put(record));
    };
    await once(request, 'success');
    request.result.close();
  }

  test('the backup restores whole', async () => {
    const device = await createTestDevice();

    await device.restoreFile(backupJson);

    expect(sortRows(device.readStoredData())).toMatchObject(sortRows(expectedData));
  });

  test('the SQLite database opens with all of its data', async () => {
    const store = await openSqliteFixture();

    expect(sortRows(readReaderData(store))).toMatchObject(sortRows(expectedData));
    expect(store.getAll(entitlementTable)).toMatchObject([{ adsRemoved: true, plan: 'lifetime' }]);
  });

  test('the browser database opens with all of its data, the journaled tap included', async () => {
    await installBrowserFixture();

    const store = new Store(await openBrowserDatabase(READER_DATABASE));

    expect(sortRows(readReaderData(store))).toMatchObject(sortRows(expectedData));
  });
});
