import { book } from '../../support/book';
import { failNextBatch } from '../../support/databases';
import { createTestServices } from '../../support/test-services';

const VALUES = { text: 'نص', repeat: 3, title: 'Title', source: 'Source' };
const [firstBookItem, secondBookItem] = book.items;

let services, ports, restartServices;

beforeEach(async () => {
  ({ services, ports, restartServices } = await createTestServices());
});

function listIds(service) {
  return service.items.get().map(({ id }) => id);
}

/** Stars a new custom item, and adds it to the set, between two book items. */
async function addLinkedItem() {
  const id = await services.customItems.addItem(VALUES);
  for (const itemId of [firstBookItem.id, id, secondBookItem.id]) {
    await services.favourites.addFavourite(itemId);
    await services.personalSet.addItem(services.library.getItem(itemId));
  }
  return id;
}

it('keeps an added item after a restart', async () => {
  const id = await services.customItems.addItem(VALUES);
  expect(restartServices().library.customItems.get().get(id)).toMatchObject(VALUES);
});

it('lists the newest item first, also after the clock was set back', async () => {
  const olderId = await services.customItems.addItem(VALUES);
  ports.clock.setTime('2020-01-01T00:00:00Z');
  const newerId = await services.customItems.addItem(VALUES);
  expect(listIds(services.customItems)).toEqual([newerId, olderId]);
});

describe('editing', () => {
  it('shows the new text in favourites and in the set', async () => {
    const id = await addLinkedItem();
    await services.customItems.updateItem(id, { ...VALUES, text: 'Edited' });
    expect(services.favourites.items.get()[1].textAr).toBe('Edited');
    expect(services.personalSet.items.get()[1].textAr).toBe('Edited');
  });

  it('carries a new count into the set', async () => {
    const id = await addLinkedItem();
    await services.customItems.updateItem(id, { ...VALUES, repeat: 7 });
    expect(services.personalSet.items.get()[1].repeat).toBe(7);
  });

  it('keeps a count that was chosen in the set', async () => {
    const id = await addLinkedItem();
    await services.personalSet.setRepeat(id, 10);
    await services.customItems.updateItem(id, { ...VALUES, repeat: 7 });
    expect(services.personalSet.items.get()[1].repeat).toBe(10);
  });

  it('rejects an unknown id', async () => {
    await expect(services.customItems.updateItem(5, VALUES)).rejects.toThrow('id 5');
  });
});

describe('deleting', () => {
  it('removes the favourite and the set entry too', async () => {
    const id = await addLinkedItem();
    await services.customItems.deleteItem(id);
    expect(services.library.getItem(id)).toBeUndefined();
    expect(services.favourites.byItemId.get().has(id)).toBe(false);
    expect(services.personalSet.byItemId.get().has(id)).toBe(false);
  });

  it('is undone with the same indexes and the same count in the set', async () => {
    const id = await addLinkedItem();
    await services.personalSet.setRepeat(id, 10);
    const getLists = () =>
      [services.customItems, services.favourites, services.personalSet].map(({ items }) =>
        items.get(),
      );
    const expectedLists = getLists();
    await services.customItems.restoreItem(await services.customItems.deleteItem(id));
    expect(getLists()).toEqual(expectedLists);
  });

  it('removes nothing when the write fails', async () => {
    const id = await addLinkedItem();
    failNextBatch();
    await expect(services.customItems.deleteItem(id)).rejects.toThrow('disk full');
    expect(listIds(services.favourites)).toContain(id);
    expect(listIds(services.personalSet)).toContain(id);
  });
});

describe('with 1,000 items', () => {
  let ids;

  beforeEach(async () => {
    ids = await Promise.all(
      Array.from({ length: 1000 }, () => services.customItems.addItem(VALUES)),
    );
  });

  it('reports that it is full', () => {
    expect(services.customItems.isFull.get()).toBe(true);
  });

  it('rejects one more', async () => {
    await expect(services.customItems.addItem(VALUES)).rejects.toThrow(RangeError);
    expect(listIds(services.customItems)).toHaveLength(1000);
  });

  it('still saves an edit', async () => {
    await services.customItems.updateItem(ids[0], { ...VALUES, text: 'Edited' });
    expect(services.library.getItem(ids[0]).textAr).toBe('Edited');
  });

  it('rejects an undo that would exceed the limit', async () => {
    const deleted = await services.customItems.deleteItem(ids[0]);
    await services.customItems.addItem(VALUES);
    await expect(services.customItems.restoreItem(deleted)).rejects.toThrow(RangeError);
  });
});
