import { findNextIndex } from '@/domain/practice/recitation-position';

import { createPracticeHarness, type PracticeHarness } from './practice-harness';

let harness: PracticeHarness;
beforeEach(async () => {
  harness = await createPracticeHarness();
});

const saveIndex = (chapterId: number, index: number) =>
  harness.services.recitationPositions.saveIndex(harness.getRecitation(chapterId), index);
const getResumeIndex = (chapterId: number) =>
  harness.restartServices().recitationPositions.getResumeIndex(harness.getRecitation(chapterId));

test('resumes past skipped items hours later', async () => {
  await harness.tapItem(991);
  await saveIndex(28, 5);

  harness.setTime('22:00');

  expect(getResumeIndex(28)).toBe(5);
});

test('starts from the first item on the next day', async () => {
  await harness.tapItem(991);
  await saveIndex(28, 5);

  harness.setTime('22:00', '09');

  expect(getResumeIndex(28)).toBe(0);
});

test('resumes after the items that were completed on cards', async () => {
  await harness.tapItem(11);
  await harness.tapItem(21);

  expect(getResumeIndex(1)).toBe(2);
});

test('a renewed sitting ignores the position of the completed one', async () => {
  await harness.completeSet(96);
  await saveIndex(96, 1);

  harness.setTime('12:00');

  expect(getResumeIndex(96)).toBe(0);
});

test('saying one alternative passes over the others', async () => {
  await harness.tapItem(271);

  const progress = harness.getChapterProgress(16);
  expect(findNextIndex(progress, 0)).toBe(progress.items.length);
});

test('one part of an alternative leads to its next part', async () => {
  await harness.tapItem(311, 3);

  const progress = harness.getChapterProgress(16);
  expect(progress.items[findNextIndex(progress, 4)].id).toBe(312);
});
