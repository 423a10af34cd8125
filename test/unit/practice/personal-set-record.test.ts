import { getBookItem } from '../../support/book';
import { createPracticeHarness, type PracticeHarness } from './practice-harness';

const FINISHED_ITEM_ID = 791;
const UNFINISHED_ITEM_ID = 911;

let harness: PracticeHarness;

// Each item has one tap. The first needs one, and the second a hundred.
beforeEach(async () => {
  harness = await createPracticeHarness();
  const { counting, personalSet, practice } = harness.services;
  await personalSet.addItem(getBookItem(FINISHED_ITEM_ID));
  await personalSet.addItem(getBookItem(UNFINISHED_ITEM_ID));
  const { steps } = practice.getPersonalRecitation(personalSet.items.get());
  await Promise.all(steps.map((step) => counting.addTap(step)));
});

function getRecordedStatus() {
  return harness.getRecordedDay()!.sets.personal;
}

test('lowering the last unmet count completes the set', async () => {
  await harness.services.personalSet.setRepeat(UNFINISHED_ITEM_ID, 1);

  expect(getRecordedStatus()).toBe('completed');
});

test('removing the last unfinished item completes the set', async () => {
  await harness.services.personalSet.removeItem(UNFINISHED_ITEM_ID);

  expect(getRecordedStatus()).toBe('completed');
});

test('undoing that removal reopens the set', async () => {
  const { personalSet } = harness.services;
  const entry = await personalSet.removeItem(UNFINISHED_ITEM_ID);

  await personalSet.restoreEntry(entry!);

  expect(getRecordedStatus()).toBe('begun');
});

test('emptying a completed set leaves it completed', async () => {
  await harness.services.personalSet.removeItem(UNFINISHED_ITEM_ID);
  await harness.services.personalSet.removeItem(FINISHED_ITEM_ID);

  expect(getRecordedStatus()).toBe('completed');
});
