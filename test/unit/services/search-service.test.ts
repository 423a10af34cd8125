import { customItemsTable } from '@/storage/reader-tables';

import { createTestServices } from '../../support/test-services';

const ITEM = { id: 1e12, text: 'Zanzibar', repeat: 1, title: null, source: null, updatedAt: 0 };

let search, store, stopSearch;

beforeEach(async () => {
  ({
    services: { search },
    store,
  } = await createTestServices());
  stopSearch = search.start();
});

afterEach(() => stopSearch());

async function waitForSnapshot() {
  await new Promise((resolve) => search.snapshot.subscribe(resolve));
}

function findResults(query) {
  return search.snapshot.get().findResults(query);
}

async function findInFullIndex(query) {
  search.requestIndex();
  while (!search.snapshot.get().isComplete) await waitForSnapshot();
  return findResults(query);
}

function saveItem() {
  return store.write((transaction) => transaction.put(customItemsTable, ITEM));
}

it('returns from a request before indexing, and reports that the index is incomplete', () => {
  search.requestIndex();
  expect(findResults('morning')).toEqual([]);
  expect(search.snapshot.get().isComplete).toBe(false);
});

it('indexes the book’s texts on request', async () => {
  expect((await findInFullIndex('خلقتني وانا عبدك'))[0].itemId).toBe(791);
});

it('indexes stored custom items on request', async () => {
  await saveItem();
  expect(await findInFullIndex('zanzibar')).toHaveLength(1);
});

it('follows later changes to the custom items', async () => {
  search.requestIndex();
  await saveItem();
  expect(await findInFullIndex('zanzibar')).toHaveLength(1);
  await store.write((transaction) => transaction.remove(customItemsTable, ITEM.id));
  expect(await findInFullIndex('zanzibar')).toHaveLength(0);
});
