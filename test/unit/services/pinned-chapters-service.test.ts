import { createTestServices } from '../../support/test-services';

async function pinChapters(chapterIds) {
  const { pinnedChapters } = (await createTestServices()).services;
  await Promise.all(chapterIds.map((id) => pinnedChapters.pinChapter(id)));
  return pinnedChapters;
}

function listPinnedIds(pinnedChapters) {
  return pinnedChapters.chapters.get().map(({ id }) => id);
}

it('lists each pinned chapter once, in the printed order', async () => {
  expect(listPinnedIds(await pinChapters([96, 27, 96]))).toEqual([27, 96]);
});

it('unpins only the given chapter', async () => {
  const pinnedChapters = await pinChapters([27, 96]);
  await pinnedChapters.unpinChapter(27);
  expect(listPinnedIds(pinnedChapters)).toEqual([96]);
});

it('ignores a pin for a chapter that the book lacks', async () => {
  expect(listPinnedIds(await pinChapters([999]))).toEqual([]);
});
