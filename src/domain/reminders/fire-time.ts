import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import { calculatePrayerTimes, type PrayerTimes } from '@/domain/prayer/prayer-times';
import { addDays, type DayKey, getWeekday, MINUTE_MS } from '@/domain/time/day-key';
import { getTimestamp, getZonedTime } from '@/domain/time/zoned-time';

import { isOverdue, type NotificationTrigger } from './notification';
import { getMinuteOfDay, type ReminderInput } from './reminder';

const HORIZON_DAYS = 30;

export interface PrayerDay {
  readonly day: DayKey;
  /** Null in polar day and polar night. */
  readonly times: PrayerTimes | null;
}

/** Returns the first time after `now` at which `trigger` fires, or null if there is none. */
export function getNextFireTime(
  trigger: NotificationTrigger,
  now: number,
  timeZone: string,
): number | null {
  if (trigger.type === 'date') return isOverdue(trigger, now) ? null : trigger.timestamp;
  const today = getZonedTime(now, timeZone).day;
  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const day = addDays(today, dayOffset);
    if (trigger.type === 'weekly' && getWeekday(day) !== trigger.weekday) continue;
    const timestamp = getTimestamp({ day, minuteOfDay: getMinuteOfDay(trigger) }, timeZone);
    if (timestamp > now) return timestamp;
  }
  return null;
}

/** Starts at yesterday, whose reminders after Isha can fire after midnight. */
export function listPrayerDays(now: number, settings: PrayerSettings): PrayerDay[] {
  const yesterday = addDays(getZonedTime(now, settings.location.timeZone).day, -1);
  return Array.from({ length: 1 + HORIZON_DAYS }, (_, index) => {
    const day = addDays(yesterday, index);
    return { day, times: calculatePrayerTimes(day, settings) };
  });
}

export function getFireTimeOnDay(
  reminder: ReminderInput,
  { day, times }: PrayerDay,
  timeZone: string,
): number {
  const { prayerAnchor } = reminder;
  return prayerAnchor && times
    ? times[prayerAnchor.prayer] + prayerAnchor.offsetMinutes * MINUTE_MS
    : getTimestamp({ day, minuteOfDay: getMinuteOfDay(reminder) }, timeZone);
}
