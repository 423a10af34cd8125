import { type } from 'arktype';

import { TARGET_RANGE } from '@/domain/counting/counter-session';
import { getUtcDay, getUtcMidnight } from '@/domain/time/day-key';

function isCalendarDay(day: string): boolean {
  const midnight = getUtcMidnight(day);
  // Date.parse accepts 30 February as a day in March.
  return !Number.isNaN(midnight) && getUtcDay(midnight) === day;
}

export const WholeNumber = type('number.integer & number.safe').atLeast(0);
export const Timestamp = type('number.epoch').atLeast(0);
export const Target = WholeNumber.atLeast(TARGET_RANGE.min).atMost(TARGET_RANGE.max);
export const Day = type('string').narrow(isCalendarDay);
export const NonBlankString = type('string.nonblank');
// The editor strips control characters too. JSON spends six bytes on each, and NUL ends a C string.
export const PrintableText = NonBlankString.narrow((text) => !/(?![\n\t])\p{Cc}/u.test(text));
