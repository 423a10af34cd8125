import { createPracticeHarness, type PracticeHarness } from './practice-harness';

let harness: PracticeHarness;
beforeEach(async () => {
  harness = await createPracticeHarness();
});

const preselectOccasion = (chapterId: number) =>
  harness.services.practice.preselectOccasion(chapterId);
const findDueSet = () =>
  harness.services.practice.findDueSet(harness.services.practice.state.get());

test.each([
  ['02:59', 'evening', 'isha', 'sleep'],
  ['03:00', 'morning', 'fajr', 'waking'],
  ['07:00', 'morning', 'fajr', 'morning'],
  ['11:30', 'morning', 'dhuhr', 'morning'],
  ['15:00', 'evening', 'asr', 'evening'],
  ['17:30', 'evening', 'maghrib', 'evening'],
  ['19:30', 'evening', 'isha', 'evening'],
  ['21:00', 'evening', 'isha', 'sleep'],
])('without a location, %s is %s, after %s, with %s due', (time, ...expected) => {
  harness.setTime(time);

  expect([preselectOccasion(27), preselectOccasion(25), findDueSet()]).toEqual(expected);
});

test.each([
  ['04:00', 'evening', 'isha', 'sleep'],
  ['05:30', 'evening', 'isha', 'waking'],
  ['06:10', 'morning', 'fajr', 'waking'],
  ['08:00', 'morning', 'fajr', 'morning'],
  ['12:20', 'morning', 'dhuhr', 'dhuhr'],
  ['14:00', 'evening', 'asr', 'asr'],
  ['15:00', 'evening', 'asr', 'evening'],
  ['16:20', 'evening', 'maghrib', 'maghrib'],
  ['19:30', 'evening', 'isha', 'sleep'],
])('in London in January, %s is %s, after %s, with %s due', async (time, ...expected) => {
  await harness.setLocation();
  harness.setTime(time);

  expect([preselectOccasion(27), preselectOccasion(25), findDueSet()]).toEqual(expected);
});

test('without a location, a prayer finished over an hour ago gives way to the next', async () => {
  harness.setTime('12:30');
  await harness.completeSet(25, 'dhuhr');

  harness.setTime('13:29');
  expect(preselectOccasion(25)).toBe('dhuhr');
  harness.setTime('14:00');
  expect(preselectOccasion(25)).toBe('asr');
});

test('a set interrupted minutes ago stays preselected past its hour', async () => {
  harness.setTime('14:55');
  await harness.tapItem(751);

  harness.setTime('15:05');
  expect(preselectOccasion(27)).toBe('morning');
  harness.setTime('15:30');
  expect(preselectOccasion(27)).toBe('evening');
});

test('a set carried over the turn of the day stays due', async () => {
  harness.setTime('02:55');
  await harness.tapItem(991);

  harness.setTime('03:40');

  expect(findDueSet()).toBe('sleep');
});

test('completing the due set offers the next one', async () => {
  await harness.setLocation();
  harness.setTime('06:10');

  await harness.completeSet(1);
  expect(findDueSet()).toBe('fajr');
  await harness.completeSet(25, 'fajr');
  expect(findDueSet()).toBe('morning');
});
