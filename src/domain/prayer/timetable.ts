import { PRAYERS, type Prayer } from '@/domain/book/occasion';
import { addDays, type DayKey } from '@/domain/time/day-key';
import { getUtcOffset, getZonedTime } from '@/domain/time/zoned-time';

import { NO_OFFSETS, type PrayerLocation, type PrayerSettings } from './prayer-settings';
import { calculatePrayerTimes, type PrayerTimes } from './prayer-times';

export interface AvailableTimetable {
  readonly status: 'available';
  readonly day: DayKey;
  readonly times: PrayerTimes;
  /** Null after Isha. */
  readonly nextPrayer: Prayer | null;
  /** Null before Isha, and when tomorrow has no times. */
  readonly tomorrowFajr: number | null;
}

export type Timetable =
  AvailableTimetable | { readonly status: 'polar' | 'offsetsOutOfOrder'; readonly day: DayKey };

/** Returns the times of the location's day at `now`, or the reason that it has none. */
export function createTimetable(now: number, settings: PrayerSettings): Timetable {
  const day = getTimetableDay(now, settings);
  const times = calculatePrayerTimes(day, settings);
  if (!times) {
    const unadjustedTimes = calculatePrayerTimes(day, { ...settings, offsetMinutes: NO_OFFSETS });
    return { status: unadjustedTimes ? 'offsetsOutOfOrder' : 'polar', day };
  }
  const nextPrayer = PRAYERS.find((prayer) => times[prayer] > now) ?? null;
  const tomorrowTimes = nextPrayer ? null : calculatePrayerTimes(addDays(day, 1), settings);
  return { status: 'available', day, times, nextPrayer, tomorrowFajr: tomorrowTimes?.fajr ?? null };
}

/** The calendar day, unless the previous day's Isha falls after midnight and is still to come. */
function getTimetableDay(now: number, settings: PrayerSettings): DayKey {
  const { day } = getZonedTime(now, settings.location.timeZone);
  const previousDay = addDays(day, -1);
  const previousTimes = calculatePrayerTimes(previousDay, settings);
  return previousTimes && previousTimes.isha > now ? previousDay : day;
}

/** Compares offsets, not names: zones have aliases, and neighbouring zones share a clock. */
export function hasTimeZoneMismatch(
  location: PrayerLocation,
  now: number,
  deviceTimeZone: string,
): boolean {
  return getUtcOffset(now, location.timeZone) !== getUtcOffset(now, deviceTimeZone);
}
