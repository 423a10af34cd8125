import { createIndexedEngine, finishIndexing, listChapterIds } from './indexed-engine';

const engine = createIndexedEngine();

function createItem(fields) {
  const defaults = { title: null, text: 'رب اشرح لي صدري', repeat: 1, source: null, updatedAt: 0 };
  return { id: 1_800_000_000_000, ...defaults, ...fields };
}

function indexItems(items) {
  engine.setCustomItems(items);
  finishIndexing(engine);
}

afterEach(() => engine.setCustomItems([]));

it('finds a custom item by its text typed without marks', () => {
  const item = createItem({ text: 'رَبِّ اشْرَحْ لِي صَدْرِي' });
  indexItems([item]);
  expect(engine.search('اشرح لي صدري')[0]).toMatchObject({
    field: 'text',
    chapterId: null,
    itemId: item.id,
  });
});

it('finds a custom item by its title despite a typo', () => {
  indexItems([createItem({ title: 'Zanzibar' })]);
  expect(engine.search('zanzibra')).toMatchObject([{ field: 'title', chapterId: null }]);
});

it('ranks an exact word above an inflection, and that above a longer word', () => {
  const titles = ['Cupboard', 'Cups', 'Cup'];
  indexItems(titles.map((title, id) => createItem({ id, title })));
  expect(engine.search('cup').map(({ text }) => text)).toEqual(['Cup', 'Cups', 'Cupboard']);
});

it('finds an edited item by its new words only', () => {
  indexItems([createItem({ text: 'Zanzibar' })]);
  indexItems([createItem({ text: 'Timbuktu' })]);
  expect(engine.search('zanzibar')).toHaveLength(0);
  expect(engine.search('timbuktu')).toHaveLength(1);
});

it('drops a deleted item without waiting for indexing', () => {
  indexItems([createItem({ text: 'Zanzibar' })]);
  engine.setCustomItems([]);
  expect(engine.search('zanzibar')).toEqual([]);
});

it('does not index an item that was deleted while queued', () => {
  engine.setCustomItems([createItem({ text: 'Zanzibar' })]);
  indexItems([]);
  expect(engine.search('zanzibar')).toEqual([]);
});

describe('with 1,000 matching items', () => {
  const query = 'الصباح الصلاة';
  const items = Array.from({ length: 1000 }, (_, id) => createItem({ id, title: query }));

  it('keeps the order of the book’s results', () => {
    const expectedIds = listChapterIds(engine, query);
    indexItems(items);
    expect(listChapterIds(engine, query).filter((id) => id !== null)).toEqual(expectedIds);
  });

  it('keeps the book’s best result among the first three', () => {
    const [expectedId] = listChapterIds(engine, query);
    indexItems(items);
    expect(listChapterIds(engine, query).slice(0, 3)).toContain(expectedId);
  });

  it('lists every item', () => {
    indexItems(items);
    expect(listChapterIds(engine, query).filter((id) => id === null)).toHaveLength(1000);
  });
});
