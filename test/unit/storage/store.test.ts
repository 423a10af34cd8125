import { addColumns } from '@nozbe/watermelondb/Schema/migrations';

import { READER_DATABASE } from '@/storage/reader-database';
import { customItemsTable, favouritesTable } from '@/storage/reader-tables';
import { Store } from '@/storage/store';

import { ADAPTERS, createDatabaseName, failNextBatch } from '../../support/databases';

const FAVOURITE = { itemId: 751, createdAt: 1 };

describe.each(ADAPTERS)('on $adapter', ({ openDatabase }) => {
  let name: string;
  let store: Store;
  const openStore = async (overrides = {}) =>
    new Store(await openDatabase({ ...READER_DATABASE, name, ...overrides }));
  const putFavourite = (favourite = FAVOURITE) =>
    store.write((transaction) => transaction.put(favouritesTable, favourite));
  const removeFavourite = () =>
    store.write((transaction) => transaction.remove(favouritesTable, FAVOURITE.itemId));
  const readStoredFavourites = async () => (await openStore()).getAll(favouritesTable);

  beforeEach(async () => {
    name = createDatabaseName();
    store = await openStore();
  });
  afterEach(() => jest.restoreAllMocks());

  test('a written row is there after reopening', async () => {
    await putFavourite();

    expect(await readStoredFavourites()).toEqual([FAVOURITE]);
  });

  test('a removed row is gone after reopening', async () => {
    await putFavourite();
    await removeFavourite();

    expect(await readStoredFavourites()).toEqual([]);
  });

  test('typed text is stored unchanged', async () => {
    const item = {
      id: 1_800_000_000_000,
      text: `007 '"; --\r\n<b>رَبِّ</b> 🤲`,
      repeat: 3,
      title: '42',
      source: null,
      updatedAt: 5,
    };

    await store.write((transaction) => transaction.put(customItemsTable, item));

    expect((await openStore()).getAll(customItemsTable)).toEqual([item]);
  });

  test.each(['\0', '\uD83E', '\uDD32'])('%j is left out of stored text', async (character) => {
    const text = `a${character}b`;
    const item = { id: 1, text, repeat: 1, title: null, source: null, updatedAt: 5 };

    await store.write((transaction) => transaction.put(customItemsTable, item));

    expect((await openStore()).getAll(customItemsTable)).toEqual([{ ...item, text: 'ab' }]);
  });

  test('100 concurrent writes each see the one before', async () => {
    await putFavourite({ ...FAVOURITE, createdAt: 0 });

    await Promise.all(
      Array.from({ length: 100 }, () =>
        store.write((transaction) => {
          const row = transaction.get(favouritesTable, FAVOURITE.itemId)!;
          transaction.put(favouritesTable, { ...row, createdAt: row.createdAt + 1 });
        }),
      ),
    );

    expect(await readStoredFavourites()).toEqual([{ ...FAVOURITE, createdAt: 100 }]);
  });

  test('one transaction can remove and recreate a key', async () => {
    await putFavourite();

    await store.write((transaction) =>
      transaction.replaceAll(favouritesTable, [{ ...FAVOURITE, createdAt: 2 }]),
    );

    expect(await readStoredFavourites()).toEqual([{ ...FAVOURITE, createdAt: 2 }]);
  });

  test('a mutation that throws changes nothing and spares the writes queued with it', async () => {
    const results = await Promise.allSettled([
      removeFavourite(),
      store.write((transaction) => {
        transaction.put(favouritesTable, { itemId: 11, createdAt: 1 });
        throw new Error('invalid');
      }),
      putFavourite(),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await readStoredFavourites()).toEqual([FAVOURITE]);
  });

  test('a failed commit rejects and is never observed', async () => {
    await putFavourite();
    const listener = jest.fn();
    store.observeTable(favouritesTable).subscribe(listener);
    failNextBatch();

    await expect(putFavourite({ ...FAVOURITE, createdAt: 2 })).rejects.toThrow('disk full');

    expect(listener).not.toHaveBeenCalled();
    expect(store.getAll(favouritesTable)).toEqual([FAVOURITE]);
  });

  test('a row can be updated after its removal failed', async () => {
    await putFavourite();
    failNextBatch();
    await expect(removeFavourite()).rejects.toThrow('disk full');

    await putFavourite({ ...FAVOURITE, createdAt: 2 });

    expect(await readStoredFavourites()).toEqual([{ ...FAVOURITE, createdAt: 2 }]);
  });

  test('a write does not notify observers of another table', async () => {
    const listener = jest.fn();
    store.observeTable(customItemsTable).subscribe(listener);

    await putFavourite();

    expect(listener).not.toHaveBeenCalled();
  });

  test('a migration keeps the rows', async () => {
    await putFavourite();
    const nextTable = {
      ...favouritesTable,
      columns: { ...favouritesTable.columns, tag: 'string' as const },
    };
    const toVersion = READER_DATABASE.version + 1;
    const step = addColumns({
      table: 'favourites',
      columns: [{ name: 'tag', type: 'string', isOptional: true }],
    });

    const migratedStore = await openStore({
      version: toVersion,
      tables: [nextTable],
      migrations: [...READER_DATABASE.migrations!, { toVersion, steps: [step] }],
    });

    expect(migratedStore.getAll(nextTable)).toEqual([{ ...FAVOURITE, tag: null }]);
  });
});
