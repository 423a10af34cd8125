import { listMatchRows } from '@/features/my-set/picker-rows';

import { book } from '../../support/book';
import { createTestServices } from '../../support/test-services';

let library;

beforeAll(async () => {
  ({ library } = (await createTestServices()).services);
});

function listKeys(matches, expandedChapterIds = []) {
  return listMatchRows(library, matches, expandedChapterIds).map(({ key }) => key);
}

it('shows only the matching item of a collapsed chapter', () => {
  expect(listKeys([{ chapterId: 1, itemId: 21 }])).toEqual(['chapter-1', 'item-21']);
});

it('omits a match in guidance', () => {
  expect(listKeys([{ chapterId: 15, itemId: 241 }])).toEqual(['chapter-15']);
});

it('omits a chapter that has only guidance', () => {
  expect(listKeys([{ chapterId: 50, itemId: null }])).toEqual([]);
});

it('offers exactly the items that can be recited when every chapter is expanded', () => {
  const chapterIds = book.chapters.map(({ id }) => id);
  const matches = chapterIds.map((chapterId) => ({ chapterId, itemId: null }));
  const items = listMatchRows(library, matches, chapterIds).flatMap((row) => row.item ?? []);
  expect(items).toEqual(book.items.filter(({ kind }) => kind === 'recitation'));
});
