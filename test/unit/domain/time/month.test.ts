import fc from 'fast-check';

import { getWeekday } from '@/domain/time/day-key';
import { addMonths, getMonthWeeks } from '@/domain/time/month';

test.each([
  ['2026-12', 1, '2027-01'],
  ['2026-01', -1, '2025-12'],
  ['2026-03', -12, '2025-03'],
])('addMonths(%s, %i) is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test.each([
  ['2026-02', 28, 4],
  ['2028-02', 29, 5],
  ['2027-01', 31, 6],
])('%s has %i days in %i weeks', (month, dayCount, weekCount) => {
  const weeks = getMonthWeeks(month);
  expect([weeks.flat().filter(Boolean).length, weeks.length]).toEqual([dayCount, weekCount]);
});

test('every day is in its weekday’s column', () => {
  fc.assert(
    fc.property(fc.nat(600), (monthIndex) => {
      const misplacedDays = getMonthWeeks(addMonths('2020-01', monthIndex)).flatMap((week) =>
        week.filter((day, index) => day !== null && getWeekday(day) !== index + 1),
      );
      expect(misplacedDays).toEqual([]);
    }),
  );
});
