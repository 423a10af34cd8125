import type { DayPeriod, Occasion, Prayer } from '@/domain/book/occasion';
import {
  AFTER_PRAYER_CHAPTER_ID,
  type DailySetId,
  getBookSetId,
  MORNING_EVENING_CHAPTER_ID,
} from '@/domain/practice/daily-set';

import type { NotificationPayload } from './notification';
import type { Reminder, ReminderInput } from './reminder';

export type ReminderLink = Pick<ReminderInput, 'chapterId' | 'opensPersonalSet'>;

const MORNING_HOURS = { start: 3, end: 12 };
const EVENING_START_HOUR = 15;
const PERIODS_BY_PRAYER: Readonly<Record<Prayer, DayPeriod | null>> = {
  fajr: 'morning',
  dhuhr: null,
  asr: 'evening',
  maghrib: 'evening',
  isha: 'evening',
};

/** Null at the hours that are morning in one season and evening in another. */
function getDayPeriod({ hour, prayerAnchor }: ReminderInput): DayPeriod | null {
  if (prayerAnchor) return PERIODS_BY_PRAYER[prayerAnchor.prayer];
  if (hour >= MORNING_HOURS.start && hour < MORNING_HOURS.end) return 'morning';
  return hour >= EVENING_START_HOUR ? 'evening' : null;
}

/** Null leaves the wording to the chapter, which preselects it when it opens. */
function getOccasion(reminder: ReminderInput): Occasion | null {
  if (reminder.chapterId === MORNING_EVENING_CHAPTER_ID) return getDayPeriod(reminder);
  if (reminder.chapterId === AFTER_PRAYER_CHAPTER_ID) return reminder.prayerAnchor?.prayer ?? null;
  return null;
}

export function getLinkedSetId(reminder: ReminderInput): DailySetId | null {
  const { chapterId, opensPersonalSet } = reminder;
  if (opensPersonalSet) return 'personal';
  return chapterId === null ? null : getBookSetId({ chapterId, occasion: getOccasion(reminder) });
}

export function createPayload(reminder: Reminder): NotificationPayload {
  const { id, chapterId, opensPersonalSet } = reminder;
  const occasion = getOccasion(reminder);
  return {
    reminderId: id,
    ...(chapterId !== null && { chapterId }),
    ...(occasion !== null && { occasion }),
    ...(opensPersonalSet && { opensPersonalSet }),
  };
}
