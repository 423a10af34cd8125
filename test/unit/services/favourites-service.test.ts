import { Services } from '@/services/services';

import { book } from '../../support/book';
import { createTestServices } from '../../support/test-services';

const [first, second, third] = book.items;

async function createFavourites(items) {
  const context = await createTestServices();
  const { favourites } = context.services;
  await Promise.all(items.map(({ id }) => favourites.addFavourite(id)));
  return { ...context, favourites };
}

it('lists the newest first, also within one millisecond', async () => {
  const { favourites } = await createFavourites([second, first, third]);
  expect(favourites.items.get()).toEqual([third, first, second]);
});

it('ignores a second star on the same item', async () => {
  const { favourites } = await createFavourites([first, second, first]);
  expect(favourites.items.get()).toEqual([second, first]);
});

it('restores a removed favourite at its old index', async () => {
  const { favourites } = await createFavourites([first, second, third]);
  await favourites.restoreFavourite(await favourites.removeFavourite(second.id));
  expect(favourites.items.get()).toEqual([third, second, first]);
});

it('keeps the star on an item that a new edition shifts and corrects', async () => {
  const { store, ports } = await createFavourites([first]);
  const insertedItem = { ...second, id: 99_999, order: 1 };
  const correctedItem = { ...first, order: 2, textAr: 'corrected' };
  const newEdition = { ...book, items: [insertedItem, correctedItem, ...book.items.slice(1)] };
  expect(new Services(newEdition, store, ports).favourites.items.get()).toEqual([correctedItem]);
});

it('omits a favourite that this edition lacks', async () => {
  const { favourites } = await createFavourites([first, { id: 99_999 }]);
  expect(favourites.items.get()).toEqual([first]);
});
