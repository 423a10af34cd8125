import type { Prayer } from '@/domain/book/occasion';

export const MAX_REMINDER_COUNT = 20;
export const MAX_LABEL_LENGTH = 40;
export const MAX_ANCHOR_OFFSET_MINUTES = 240;
export const ALL_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export interface PrayerAnchor {
  readonly prayer: Prayer;
  /** Negative for a time before the prayer. */
  readonly offsetMinutes: number;
}

/** The fields that the reader edits. */
export interface ReminderInput {
  readonly label: string;
  readonly hour: number;
  readonly minute: number;
  /** When set, `hour` and `minute` apply only on days without prayer times. */
  readonly prayerAnchor: PrayerAnchor | null;
  /** 1 is Sunday. */
  readonly days: readonly number[];
  readonly chapterId: number | null;
  readonly opensPersonalSet: boolean;
}

export interface Reminder extends ReminderInput {
  readonly id: string;
  readonly createdAt: number;
  readonly enabled: boolean;
  readonly scheduledIds: readonly string[];
  readonly status: 'scheduled' | 'off' | 'not_delivered';
}

export function getMinuteOfDay({ hour, minute }: Pick<ReminderInput, 'hour' | 'minute'>): number {
  return hour * 60 + minute;
}

export function splitMinuteOfDay(minuteOfDay: number): Pick<ReminderInput, 'hour' | 'minute'> {
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

export function isEveryDay(days: readonly number[]): boolean {
  return ALL_WEEKDAYS.every((weekday) => days.includes(weekday));
}
