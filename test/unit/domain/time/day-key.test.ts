import fc from 'fast-check';

import { addDays, getUtcDay, getUtcMidnight, getWeekday, parseDay } from '@/domain/time/day-key';

test.each([
  ['2026-01-31', 1, '2026-02-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-02-28', 1, '2026-03-01'],
  ['2026-01-01', -1, '2025-12-31'],
])('addDays(%s, %i) is %s', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected);
});

test('day keys sort chronologically as strings', () => {
  fc.assert(
    fc.property(fc.nat(30_000), fc.integer({ min: 1, max: 1000 }), (dayIndex, dayCount) => {
      const day = addDays('2000-01-01', dayIndex);
      expect(addDays(day, dayCount) > day).toBe(true);
    }),
  );
});

test('a UTC day starts at its midnight', () => {
  const midnight = getUtcMidnight('2026-03-01');
  expect([getUtcDay(midnight - 1), getUtcDay(midnight)]).toEqual(['2026-02-28', '2026-03-01']);
});

test.each([
  ['Sunday', '2026-01-04', 1],
  ['Friday', '2026-01-09', 6],
  ['Saturday', '2026-01-10', 7],
])('%s %s is weekday %i', (_name, day, expected) => {
  expect(getWeekday(day)).toBe(expected);
});

test('parseDay numbers months from 1', () => {
  expect(parseDay('2026-01-09')).toEqual({ year: 2026, month: 1, dayOfMonth: 9 });
});
