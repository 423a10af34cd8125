import * as adhan from 'adhan';

import type { Prayer } from '@/domain/book/occasion';
import { addDays, type DayKey, getUtcDay, HOUR_MS, parseDay } from '@/domain/time/day-key';
import { getTimestamp } from '@/domain/time/zoned-time';

import type { PrayerLocation, PrayerSettings } from './prayer-settings';
import { isRamadan } from './ramadan';

/** In chronological order. */
export const PRAYER_TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

/** Timestamps. At high latitudes, Maghrib and Isha can fall after midnight. */
export type PrayerTimes = Readonly<Record<Prayer | 'sunrise', number>>;

const HIGH_LATITUDE_DEGREES = 48;
const LONGITUDE_DEGREES_PER_HOUR = 15;
const NOON_MINUTE = 12 * 60;
const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

/**
 * `day` is the date at the location. Returns null when the day has no valid, ordered times, as in
 * polar day and polar night: callers then fall back to clock hours and tell the reader.
 */
export function calculatePrayerTimes(day: DayKey, settings: PrayerSettings): PrayerTimes | null {
  const times = calculateUncheckedTimes(day, settings);
  const nextFajr = calculateUncheckedTimes(addDays(day, 1), settings).fajr;
  const timestamps = [...PRAYER_TIME_NAMES.map((name) => times[name]), nextFajr];
  // adhan returns NaN for a time that does not exist, and NaN fails every comparison.
  const isAscending = timestamps.every(
    (time, index) => time > (timestamps[index - 1] ?? -Infinity),
  );
  return isAscending ? times : null;
}

/** Where summer twilight can last all night, so that Fajr and Isha have to be estimated. */
export function isHighLatitude({ latitude }: PrayerLocation): boolean {
  return Math.abs(latitude) > HIGH_LATITUDE_DEGREES;
}

function calculateUncheckedTimes(day: DayKey, settings: PrayerSettings): PrayerTimes {
  const { location } = settings;
  const { year, month, dayOfMonth } = parseDay(getSolarDay(day, location));
  const times = new adhan.PrayerTimes(
    new adhan.Coordinates(location.latitude, location.longitude),
    // adhan reads only the date fields, in the process's time zone.
    new Date(year, month - 1, dayOfMonth, 12),
    createParameters(day, settings),
  );
  return {
    fajr: times.fajr.getTime(),
    sunrise: times.sunrise.getTime(),
    dhuhr: times.dhuhr.getTime(),
    asr: times.asr.getTime(),
    maghrib: times.maghrib.getTime(),
    isha: times.isha.getTime(),
  };
}

/** adhan dates by longitude, which is a day off where the date line deviates, as in Samoa. */
function getSolarDay(day: DayKey, { longitude, timeZone }: PrayerLocation): DayKey {
  const noon = getTimestamp({ day, minuteOfDay: NOON_MINUTE }, timeZone);
  // adhan treats longitude -180 as 180.
  const degreesEast = longitude === -180 ? 180 : longitude;
  return getUtcDay(noon + (degreesEast / LONGITUDE_DEGREES_PER_HOUR) * HOUR_MS);
}

function createParameters(day: DayKey, settings: PrayerSettings): adhan.CalculationParameters {
  const parameters = adhan.CalculationMethod[settings.method]();
  parameters.madhab = settings.asrSchool === 'hanafi' ? adhan.Madhab.Hanafi : adhan.Madhab.Shafi;
  parameters.adjustments = { ...settings.offsetMinutes, sunrise: 0 };
  // adhan's HighLatitudeRule.recommended() applies this rule to the northern hemisphere only.
  if (isHighLatitude(settings.location)) {
    parameters.highLatitudeRule = adhan.HighLatitudeRule.SeventhOfTheNight;
  }
  if (settings.method === 'UmmAlQura' && isRamadan(day)) {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  }
  return parameters;
}
