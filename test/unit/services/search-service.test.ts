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

async function findWhenComplete(query) {
  while (!search.snapshot.get().isComplete) {
    await new Promise((resolve) => search.snapshot.subscribe(resolve));
  }
  return search.snapshot.get().findResults(query);
}

function saveItem() {
  return store.write((transaction) => transaction.put(customItemsTable, ITEM));
}

it('indexes nothing synchronously', () => {
  const { isComplete, findResults } = search.snapshot.get();
  expect(isComplete).toBe(false);
  expect(findResults('morning')).toEqual([]);
});

it('indexes the book in the background', async () => {
  expect((await findWhenComplete('morning'))[0].chapterId).toBe(27);
});

it('indexes stored custom items only on request', async () => {
  await saveItem();
  expect(await findWhenComplete('zanzibar')).toHaveLength(0);
  search.includeCustomItems();
  expect(await findWhenComplete('zanzibar')).toHaveLength(1);
});

it('follows later changes to the custom items', async () => {
  search.includeCustomItems();
  await saveItem();
  expect(await findWhenComplete('zanzibar')).toHaveLength(1);
  await store.write((transaction) => transaction.remove(customItemsTable, ITEM.id));
  expect(await findWhenComplete('zanzibar')).toHaveLength(0);
});
