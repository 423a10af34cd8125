import type { Prayer } from '@/domain/book/occasion';
import type { Moment } from '@/domain/practice/day-schedule';
import { parseWholeNumber } from '@/domain/text/digits';
import { MINUTE_MS } from '@/domain/time/day-key';
import { getZonedTime } from '@/domain/time/zoned-time';

import {
  ALL_WEEKDAYS,
  getMinuteOfDay,
  MAX_ANCHOR_OFFSET_MINUTES,
  type PrayerAnchor,
  type ReminderInput,
} from './reminder';
import type { ReminderLink } from './reminder-link';

/** The editor's fields as typed, before validation. */
export interface ReminderDraft extends ReminderLink {
  readonly label: string;
  readonly timing: 'clock' | 'prayer';
  /** Null while a browser's time input is incomplete. */
  readonly minuteOfDay: number | null;
  readonly prayer: Prayer;
  readonly offsetDirection: 'before' | 'after';
  readonly offsetText: string;
  readonly days: readonly number[];
}

const DEFAULT_ANCHOR: PrayerAnchor = { prayer: 'fajr', offsetMinutes: 20 };
const DEFAULT_INPUT: ReminderInput = {
  label: '',
  hour: 7,
  minute: 0,
  prayerAnchor: null,
  days: ALL_WEEKDAYS,
  chapterId: null,
  opensPersonalSet: false,
};

export function createDraft(
  reminder: ReminderInput | null,
  formatNumber: (value: number) => string,
): ReminderDraft {
  const input = reminder ?? DEFAULT_INPUT;
  const { prayer, offsetMinutes } = input.prayerAnchor ?? DEFAULT_ANCHOR;
  return {
    label: input.label,
    timing: input.prayerAnchor ? 'prayer' : 'clock',
    minuteOfDay: getMinuteOfDay(input),
    prayer,
    offsetDirection: offsetMinutes < 0 ? 'before' : 'after',
    offsetText: formatNumber(Math.abs(offsetMinutes)),
    days: input.days,
    chapterId: input.chapterId,
    opensPersonalSet: input.opensPersonalSet,
  };
}

/** Negative before the prayer. Null unless `offsetText` is a whole number within the limit. */
export function parseOffset({ offsetText, offsetDirection }: ReminderDraft): number | null {
  const minutes = parseWholeNumber(offsetText);
  if (minutes === null || minutes > MAX_ANCHOR_OFFSET_MINUTES) return null;
  return offsetDirection === 'before' && minutes > 0 ? -minutes : minutes;
}

/** Returns today's minute of the day for a draft that follows a prayer, if it is known. */
export function getAnchoredMinute(draft: ReminderDraft, moment: Moment): number | null {
  const { schedule, timeZone } = moment;
  const offsetMinutes = parseOffset(draft);
  if (draft.timing === 'clock' || offsetMinutes === null || !schedule.hasPrayerTimes) return null;
  const timestamp = schedule.prayerStarts[draft.prayer] + offsetMinutes * MINUTE_MS;
  return getZonedTime(timestamp, timeZone).minuteOfDay;
}
