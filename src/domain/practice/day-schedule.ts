import type { Prayer } from '@/domain/book/occasion';
import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import { calculatePrayerTimes } from '@/domain/prayer/prayer-times';
import { addDays, type DayKey, MINUTE_MS } from '@/domain/time/day-key';
import { getTimestamp, getZonedTime } from '@/domain/time/zoned-time';

const WAKING_MARGIN_MS = 90 * MINUTE_MS;

interface DayTimes {
  /** False when the times are fixed clock hours, which must never be shown as prayer times. */
  readonly hasPrayerTimes: boolean;
  readonly prayerStarts: Readonly<Record<Prayer, number>>;
  readonly wakingStart: number;
  readonly wakingEnd: number;
  readonly sleepStart: number;
}

/** A practice day, which runs from one Fajr to the next. */
export interface DaySchedule extends DayTimes {
  readonly day: DayKey;
  readonly nextWakingStart: number;
}

/** The time argument of every practice rule. */
export interface Moment {
  readonly now: number;
  readonly timeZone: string;
  readonly schedule: DaySchedule;
}

function getClockTimes(day: DayKey, timeZone: string): DayTimes {
  const getTime = (hour: number, minute = 0): number =>
    getTimestamp({ day, minuteOfDay: hour * 60 + minute }, timeZone);
  const fajr = getTime(3);
  return {
    hasPrayerTimes: false,
    prayerStarts: {
      fajr,
      dhuhr: getTime(11, 30),
      asr: getTime(15),
      maghrib: getTime(17, 30),
      isha: getTime(19, 30),
    },
    wakingStart: fajr,
    wakingEnd: getTime(7),
    sleepStart: getTime(21),
  };
}

function getDayTimes(day: DayKey, timeZone: string, settings: PrayerSettings | null): DayTimes {
  const prayerTimes = settings && calculatePrayerTimes(day, settings);
  if (!prayerTimes) return getClockTimes(day, timeZone);
  return {
    hasPrayerTimes: true,
    prayerStarts: prayerTimes,
    wakingStart: prayerTimes.fajr - WAKING_MARGIN_MS,
    wakingEnd: prayerTimes.fajr + WAKING_MARGIN_MS,
    sleepStart: prayerTimes.isha,
  };
}

export function createMoment(
  now: number,
  timeZone: string,
  settings: PrayerSettings | null,
): Moment {
  const scheduleZone = settings?.location.timeZone ?? timeZone;
  const getTimes = (day: DayKey): DayTimes => getDayTimes(day, scheduleZone, settings);
  // The search starts at tomorrow because Fajr can fall before midnight at high latitudes.
  let day = addDays(getZonedTime(now, scheduleZone).day, 1);
  let nextTimes: DayTimes | undefined;
  let times = getTimes(day);
  while (now < times.prayerStarts.fajr) {
    nextTimes = times;
    day = addDays(day, -1);
    times = getTimes(day);
  }
  nextTimes ??= getTimes(addDays(day, 1));
  return { now, timeZone, schedule: { ...times, day, nextWakingStart: nextTimes.wakingStart } };
}
