import { createPracticeHarness, type PracticeHarness } from './practice-harness';

let harness: PracticeHarness;
beforeEach(async () => {
  harness = await createPracticeHarness();
});

test('entry 69 finished after Fajr starts at 0 after Dhuhr and vibrates again', async () => {
  harness.setTime('06:30');
  await harness.tapItem(691, 33);
  harness.setTime('12:30');
  expect(harness.getCount(691)).toBe(0);

  await harness.tapItem(691, 33);

  expect(harness.ports.feedback.vibrationPulses).toEqual([1, 1]);
});

test('morning and evening keep separate counts', async () => {
  await harness.tapItem(911, 5, 'morning');
  await harness.tapItem(911, 2, 'evening');

  expect([harness.getCount(911, 'morning'), harness.getCount(911, 'evening')]).toEqual([5, 2]);
});

test('entry 96 has one count for the day', async () => {
  await harness.tapItem(961, 40, 'morning');

  expect(harness.getCount(961, 'evening')).toBe(40);
});

test('a late tap on entry 96 does not carry the morning over the turn', async () => {
  await harness.tapItem(911, 5, 'morning');
  harness.setTime('02:50', '09');
  await harness.tapItem(961, 1, 'evening');

  harness.setTime('03:10', '09');

  expect(harness.getCount(911, 'morning')).toBe(0);
});

test.each([
  { tappedAt: ['23:50', '08'], readAt: '02:59', expectedCount: 10 },
  { tappedAt: ['23:50', '08'], readAt: '03:00', expectedCount: 0 },
  { tappedAt: ['02:50', '09'], readAt: '03:49', expectedCount: 10 },
  { tappedAt: ['02:50', '09'], readAt: '03:50', expectedCount: 0 },
])(
  'a sleep count of 10 at $tappedAt.0 is $expectedCount at $readAt',
  async ({ tappedAt, readAt, expectedCount }) => {
    harness.setTime(tappedAt[0], tappedAt[1]);
    await harness.tapItem(1061, 10);

    harness.setTime(readAt, '09');

    expect(harness.getCount(1061)).toBe(expectedCount);
  },
);

test('a set finished before the turn does not carry over it', async () => {
  harness.setTime('02:50', '09');
  await harness.completeSet(28);

  harness.setTime('03:05', '09');

  expect(harness.getCount(1061)).toBe(0);
});

test('with a location the day turns at Fajr', async () => {
  await harness.setLocation();
  harness.setTime('23:00');
  await harness.tapItem(1061, 10);

  harness.setTime('05:50', '09');
  expect(harness.getCount(1061)).toBe(10);
  harness.setTime('06:10', '09');
  expect(harness.getCount(1061)).toBe(0);
});

test('waking shortly before Fajr starts the new day of the waking set', async () => {
  await harness.setLocation();
  await harness.completeSet(1);

  harness.setTime('05:30', '09');

  expect(harness.getCount(11)).toBe(0);
});

test('setting a location that turns the day back keeps the count in progress', async () => {
  harness.setTime('04:00');
  await harness.tapItem(911, 5, 'morning');

  await harness.setLocation();

  expect(harness.getCount(911, 'morning')).toBe(5);
});

describe('another chapter', () => {
  test('starts anew an hour after completion', async () => {
    await harness.completeSet(10);

    harness.setTime('08:59');
    expect(harness.getCount(161)).toBe(1);
    harness.setTime('09:00');
    expect(harness.getCount(161)).toBe(0);
  });

  test('keeps nothing of the earlier sitting once the new one has begun', async () => {
    await harness.completeSet(10);
    harness.setTime('10:00');

    await harness.tapItem(161);

    expect([harness.getCount(161), harness.getCount(171)]).toEqual([1, 0]);
  });

  test('keeps an unfinished count until the next day', async () => {
    await harness.tapItem(331, 2);

    harness.setTime('22:00');
    expect(harness.getCount(331)).toBe(2);
    harness.setTime('08:00', '09');
    expect(harness.getCount(331)).toBe(0);
  });
});
