import { DAY_MS, type DayKey, getUtcDay, getUtcMidnight, MINUTE_MS } from './day-key';

export interface ZonedTime {
  readonly day: DayKey;
  readonly minuteOfDay: number;
}

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};

// Constructing a DateTimeFormat costs milliseconds, so each zone's instance is memoized.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch {
    // Hermes throws for a name that the system does not list, such as a zone newer than an Android
    // release. The device's own zone is nearly always that of the reader's location.
    return new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns how many milliseconds `timeZone` is ahead of UTC at `timestamp`. */
export function getUtcOffset(timestamp: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(timestamp).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // With hour12: false, some engines format midnight as hour 24.
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClock - Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

export function getZonedTime(timestamp: number, timeZone: string): ZonedTime {
  const wallClock = timestamp + getUtcOffset(timestamp, timeZone);
  const day = getUtcDay(wallClock);
  return { day, minuteOfDay: Math.floor((wallClock - getUtcMidnight(day)) / MINUTE_MS) };
}

/** A time that a DST change repeats resolves to its first occurrence; a skipped one moves forward. */
export function getTimestamp({ day, minuteOfDay }: ZonedTime, timeZone: string): number {
  const wallClock = getUtcMidnight(day) + minuteOfDay * MINUTE_MS;
  const withEarlierOffset = wallClock - getUtcOffset(wallClock - DAY_MS, timeZone);
  const withLaterOffset = wallClock - getUtcOffset(wallClock + DAY_MS, timeZone);
  const isExact = (timestamp: number): boolean =>
    timestamp + getUtcOffset(timestamp, timeZone) === wallClock;
  return [withEarlierOffset, withLaterOffset].find(isExact) ?? withEarlierOffset;
}
