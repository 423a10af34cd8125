import fc from 'fast-check';

import { book } from '../../support/book';
import { createTestServices } from '../../support/test-services';

const ITEMS = book.items.slice(0, 5);
const [first, second, third] = ITEMS;

async function createPersonalSet(items) {
  const { services, restartServices } = await createTestServices();
  await Promise.all(items.map((item) => services.personalSet.addItem(item)));
  return { personalSet: services.personalSet, library: services.library, restartServices };
}

it('appends items with the book’s counts', async () => {
  const { personalSet } = await createPersonalSet([third, first]);
  expect(personalSet.items.get()).toEqual([third, first]);
});

it('ignores an item that it already has', async () => {
  const { personalSet } = await createPersonalSet([first, second, first]);
  expect(personalSet.items.get()).toEqual([first, second]);
});

it('leaves the book’s count unchanged by the reader’s', async () => {
  const { personalSet, library } = await createPersonalSet([first]);
  await personalSet.setRepeat(first.id, 40);
  expect(personalSet.items.get()[0].repeat).toBe(40);
  expect(library.getItem(first.id).repeat).toBe(1);
});

it('keeps the order and counts after a restart', async () => {
  const { personalSet, restartServices } = await createPersonalSet([first, second]);
  await personalSet.moveItem(second.id, 0);
  await personalSet.setRepeat(first.id, 40);
  expect(restartServices().personalSet.items.get()).toEqual([second, { ...first, repeat: 40 }]);
});

it('ignores a move past either end', async () => {
  const { personalSet } = await createPersonalSet([first, second, third]);
  await personalSet.moveItem(first.id, -1);
  await personalSet.moveItem(third.id, 3);
  expect(personalSet.items.get()).toEqual([first, second, third]);
});

it('restores the last entry before an item that was added since', async () => {
  const { personalSet } = await createPersonalSet([first, second]);
  const entry = await personalSet.removeItem(second.id);
  await personalSet.addItem(third);
  await personalSet.restoreEntry(entry);
  expect(personalSet.items.get()).toEqual([first, second, third]);
});

it('matches an array after any sequence of adds, moves, removals and undone removals', async () => {
  const operation = fc.record({
    kind: fc.constantFrom('add', 'move', 'remove', 'removeAndUndo'),
    item: fc.constantFrom(...ITEMS),
    index: fc.nat(ITEMS.length - 1),
  });
  const property = fc.asyncProperty(fc.array(operation, { minLength: 8 }), async (operations) => {
    const { personalSet } = await createPersonalSet(ITEMS);
    const expectedItems = [...ITEMS];
    for (const { kind, item, index } of operations) {
      const currentIndex = expectedItems.indexOf(item);
      if (kind === 'add' || currentIndex === -1) {
        await personalSet.addItem(item);
        if (currentIndex === -1) expectedItems.push(item);
      } else if (kind === 'move') {
        await personalSet.moveItem(item.id, index);
        expectedItems.splice(currentIndex, 1);
        expectedItems.splice(index, 0, item);
      } else if (kind === 'remove') {
        await personalSet.removeItem(item.id);
        expectedItems.splice(currentIndex, 1);
      } else {
        await personalSet.restoreEntry(await personalSet.removeItem(item.id));
      }
      expect(personalSet.items.get()).toEqual(expectedItems);
    }
  });
  await fc.assert(property, { numRuns: 25 });
});
