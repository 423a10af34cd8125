export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date without a time zone, formatted as YYYY-MM-DD. Sorts chronologically. */
export type DayKey = string;

export function getUtcDay(timestamp: number): DayKey {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function getUtcMidnight(day: DayKey): number {
  return Date.parse(`${day}T00:00:00Z`);
}

export function addDays(day: DayKey, dayCount: number): DayKey {
  return getUtcDay(getUtcMidnight(day) + dayCount * DAY_MS);
}

/** Returns 1 for Sunday through 7 for Saturday. */
export function getWeekday(day: DayKey): number {
  return new Date(getUtcMidnight(day)).getUTCDay() + 1;
}

/** `month` is 1 for January. */
export function parseDay(day: DayKey): { year: number; month: number; dayOfMonth: number } {
  const [year = NaN, month = NaN, dayOfMonth = NaN] = day.split('-').map(Number);
  return { year, month, dayOfMonth };
}
