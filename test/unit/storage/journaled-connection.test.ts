import { OPEN_TIMEOUT_MS } from '@/storage/browser/open-indexed-db';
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

test('the first open deletes no database', async () => {
  const deleteDatabase = jest.spyOn(indexedDB, 'deleteDatabase');

  await openBrowserDatabase(definition);

  expect(deleteDatabase).not.toHaveBeenCalled();
});

test('an open that IndexedDB never answers times out', async () => {
  jest.useFakeTimers();
  jest.spyOn(indexedDB, 'open').mockReturnValue(new IDBOpenDBRequest());

  const pendingOpen = openBrowserDatabase(definition);
  jest.advanceTimersByTime(OPEN_TIMEOUT_MS);
  jest.useRealTimers();

  await expect(pendingOpen).rejects.toThrow('did not open');
});

describe('with a row saved to IndexedDB', () => {
  const getJournalKey = () => `${definition.name}.journal`;
  const readStoredFavourites = async () =>
    (await openBrowserDatabase(definition)).getRows(favouritesTable);

  beforeEach(async () => {
    const connection = await openBrowserDatabase(definition);
    jest.spyOn(localStorage, 'setItem').mockImplementationOnce(throwQuotaError);
    await connection.commit(CHANGES);
    jest.spyOn(console, 'error').mockImplementation();
  });

  test('a failed read rejects the open and erases nothing', async () => {
    const { getAllKeys } = IDBObjectStore.prototype;
    jest.spyOn(IDBObjectStore.prototype, 'getAllKeys').mockImplementationOnce(function (
      this: IDBObjectStore,
    ) {
      const request = getAllKeys.call(this);
      this.transaction.abort();
      return request;
    });

    const [result] = await Promise.allSettled([openBrowserDatabase(definition)]);

    expect(await readStoredFavourites()).toEqual([FAVOURITE]);
    expect(result.status).toBe('rejected');
  });

  test.each([
    '{"favourites/11":{"tableName":"favou',
    '',
    'null',
    '[null]',
    '{"favourites/751":{"tableName":"favourites","key":751}}',
    '{"favourites/751":{"tableName":"favourites","key":751,"row":{}}}',
  ])('the database opens with the corrupt journal %j', async (journalText) => {
    localStorage.setItem(getJournalKey(), journalText);

    expect(await readStoredFavourites()).toEqual([FAVOURITE]);
  });

  test('a corrupt journal is kept under another key', async () => {
    localStorage.setItem(getJournalKey(), '{"favou');

    await openBrowserDatabase(definition);

    expect(localStorage.getItem(getJournalKey())).toBeNull();
    expect(localStorage.getItem(`${getJournalKey()}.corrupt`)).toBe('{"favou');
  });

  test('a commit that loses the lock midway leaves the journal to the new owner', async () => {
    const connection = await openBrowserDatabase(definition);

    const [commit] = await Promise.allSettled([
      connection.commit([{ table: favouritesTable, key: FAVOURITE.itemId, row: null }]),
      openBrowserDatabase(definition),
    ]);

    expect(commit.status).toBe('rejected');
    expect(await readStoredFavourites()).toEqual([FAVOURITE]);
  });

  test('an open that loses the lock midway rejects', async () => {
    const [firstOpen] = await Promise.allSettled([
      openBrowserDatabase(definition),
      openBrowserDatabase(definition),
    ]);

    expect(firstOpen.status).toBe('rejected');
  });
});
