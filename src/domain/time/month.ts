import { addDays, type DayKey, getUtcDay, getWeekday, parseDay } from './day-key';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** `month` is formatted as YYYY-MM, and so is the result. */
export function addMonths(month: string, monthCount: number): string {
  const firstDay = parseDay(`${month}-01`);
  return getUtcDay(Date.UTC(firstDay.year, firstDay.month - 1 + monthCount)).slice(0, month.length);
}

/** Returns the weeks of a YYYY-MM month, from Sunday. Days of adjacent months are null. */
export function getMonthWeeks(month: string): (DayKey | null)[][] {
  const firstDay = `${month}-01`;
  const firstSunday = addDays(firstDay, 1 - getWeekday(firstDay));
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = addDays(firstSunday, weekIndex * DAYS_PER_WEEK + dayIndex);
      return day.startsWith(month) ? day : null;
    }),
  ).filter((week) => week.some((day) => day !== null));
}
