import { READER_DATABASE } from '@/storage/reader-database';
import { favouritesTable } from '@/storage/reader-tables';

import { createDatabaseName, openBrowserDatabase } from '../../support/databases';

const FAVOURITE = { itemId: 751, createdAt: 1 };
const CHANGES = [{ table: favouritesTable, key: FAVOURITE.itemId, row: FAVOURITE }];

function throwQuotaError(): never {
  throw new Error('QuotaExceededError');
}

let definition: typeof READER_DATABASE;
beforeEach(() => {
  definition = { ...READER_DATABASE, name: createDatabaseName() };
});
afterEach(() => jest.restoreAllMocks());

test('a commit that does not fit the journal is saved to IndexedDB before it resolves', async () => {
  const connection = await openBrowserDatabase(definition);
  jest.spyOn(localStorage, 'setItem').mockImplementationOnce(throwQuotaError);

  await connection.commit(CHANGES);

  expect((await openBrowserDatabase(definition)).getRows(favouritesTable)).toEqual([FAVOURITE]);
});

test('a commit that fits neither the journal nor IndexedDB is rolled back', async () => {
  const connection = await openBrowserDatabase(definition);
  jest.spyOn(localStorage, 'setItem').mockImplementationOnce(throwQuotaError);
  jest.spyOn(IDBDatabase.prototype, 'transaction').mockImplementationOnce(throwQuotaError);

  await expect(connection.commit(CHANGES)).rejects.toThrow('Failed to save');

  expect(connection.getRows(favouritesTable)).toEqual([]);
});

test('a connection that has lost its lock rejects commits', async () => {
  const connection = await openBrowserDatabase(definition);
  await openBrowserDatabase(definition);

  await expect(connection.commit(CHANGES)).rejects.toThrow('aborted');
});

test('an older release refuses a newer database instead of emptying it', async () => {
  const newerDefinition = { ...definition, version: definition.version + 1, migrations: undefined };
  await (await openBrowserDatabase(newerDefinition)).commit(CHANGES);

  await expect(openBrowserDatabase(definition)).rejects.toThrow('expected at most');

  expect((await openBrowserDatabase(newerDefinition)).getRows(favouritesTable)).toEqual([
    FAVOURITE,
  ]);
});
