import type { DailySetId } from '@/domain/practice/daily-set';
import { type DayKey, getWeekday, HOUR_MS } from '@/domain/time/day-key';

import { getFireTimeOnDay, type PrayerDay } from './fire-time';
import type { NotificationTrigger } from './notification';
import { ALL_WEEKDAYS, isEveryDay, type ReminderInput } from './reminder';
import { getLinkedSetId } from './reminder-link';

// Android can fire an inexact alarm this late, and a sync in the meantime must not cancel it.
const MAX_ALARM_DELAY_MS = HOUR_MS;

export interface TriggerContext {
  readonly now: number;
  readonly timeZone: string;
  readonly isSetCompleted: (day: DayKey, setId: DailySetId) => boolean;
}

export function listRepeatingTriggers(reminder: ReminderInput): NotificationTrigger[] {
  const { days, hour, minute } = reminder;
  if (isEveryDay(days)) return [{ type: 'daily', hour, minute }];
  const weekdays = ALL_WEEKDAYS.filter((weekday) => days.includes(weekday));
  return weekdays.map((weekday) => ({ type: 'weekly', weekday, hour, minute }));
}

/** In chronological order. The first can be overdue. */
export function listDatedTriggers(
  reminder: ReminderInput,
  prayerDays: readonly PrayerDay[],
  { now, timeZone, isSetCompleted }: TriggerContext,
): NotificationTrigger[] {
  const setId = getLinkedSetId(reminder);
  return prayerDays
    .filter(({ day }) => reminder.days.includes(getWeekday(day)))
    .filter(({ day }) => setId === null || !isSetCompleted(day, setId))
    .map((prayerDay) => getFireTimeOnDay(reminder, prayerDay, timeZone))
    .filter((timestamp) => timestamp > now - MAX_ALARM_DELAY_MS)
    .map((timestamp) => ({ type: 'date', timestamp }));
}
