import { gregorianToHijri } from '@tabby_ai/hijri-converter';

import { type DayKey, parseDay } from '@/domain/time/day-key';

const RAMADAN_MONTH = 9;
// The range of the Umm al-Qura table. The converter throws outside it.
const FIRST_SUPPORTED_DAY = '1924-08-01';
const LAST_SUPPORTED_DAY = '2077-11-16';

/** Uses a table, not `Intl`, whose calendars on Hermes depend on the operating system. */
export function isRamadan(day: DayKey): boolean {
  if (day < FIRST_SUPPORTED_DAY || day > LAST_SUPPORTED_DAY) return false;
  const { year, month, dayOfMonth } = parseDay(day);
  return gregorianToHijri({ year, month, day: dayOfMonth }).month === RAMADAN_MONTH;
}
