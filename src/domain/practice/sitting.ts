import type { Item } from '@/domain/book/item';
import {
  type CounterIdentity,
  type CounterSession,
  type CountOccasion,
  getSessionKey,
} from '@/domain/counting/counter-session';
import { addDays, type DayKey, HOUR_MS } from '@/domain/time/day-key';

import { type Counts, isSetComplete } from './completion';
import type { DailySetId } from './daily-set';
import type { Moment } from './day-schedule';
import type { SetStatus } from './practice-record';

/** Items that are counted together, and start again from 0 together. */
export interface ItemSet {
  readonly items: readonly Item[];
  readonly occasion: CountOccasion | null;
  readonly dailySetId: DailySetId | null;
}

/** What the practice rules read: the stored counts, by session key, and the time. */
export interface PracticeState {
  readonly sessions: Pick<ReadonlyMap<string, CounterSession>, 'get'>;
  readonly moment: Moment;
}

/** One recitation of a set. */
export interface Sitting {
  readonly day: DayKey;
  readonly counts: Counts;
  readonly status: SetStatus | null;
  /** Null until the sitting's first tap. */
  readonly lastTapAt: number | null;
  /** True when `day` still stores the counts of an earlier sitting, which this one replaces. */
  readonly isRenewal: boolean;
}

export function isCountShared(item: Item, set: ItemSet): boolean {
  return item.isOncePerDay && set.occasion !== 'personal';
}

export function getCounterIdentity(item: Item, set: ItemSet, day: DayKey): CounterIdentity {
  return { itemId: item.id, day, occasion: isCountShared(item, set) ? null : set.occasion };
}

export function readSitting(set: ItemSet, day: DayKey, { sessions }: PracticeState): Sitting {
  const counts = new Map<number, number>();
  let lastTapAt: number | null = null;
  let hasBegun = false;
  for (const item of set.items) {
    const session = sessions.get(getSessionKey(getCounterIdentity(item, set, day)));
    if (!session) continue;
    counts.set(item.id, session.count);
    const isOwnCount = session.occasion === set.occasion;
    hasBegun ||= isOwnCount && session.count > 0;
    // The count that morning and evening share can carry only the evening over the turn of the day.
    if (isOwnCount || set.occasion === 'evening')
      lastTapAt = Math.max(lastTapAt ?? 0, session.updatedAt);
  }
  const incompleteStatus = hasBegun ? 'begun' : null;
  const status = isSetComplete(set.items, counts) ? 'completed' : incompleteStatus;
  return { day, counts, status, lastTapAt, isRenewal: false };
}

/** The waking set turns earlier than the day does, since people wake before Fajr. */
function getCurrentDay(set: ItemSet, { now, schedule }: Moment): { day: DayKey; startsAt: number } {
  if (set.dailySetId !== 'waking')
    return { day: schedule.day, startsAt: schedule.prayerStarts.fajr };
  return now < schedule.nextWakingStart
    ? { day: schedule.day, startsAt: schedule.wakingStart }
    : { day: addDays(schedule.day, 1), startsAt: schedule.nextWakingStart };
}

/** Returns the sitting that a tap on `set` would be counted in. */
export function resolveSitting(set: ItemSet, state: PracticeState): Sitting {
  const { now } = state.moment;
  const { day, startsAt } = getCurrentDay(set, state.moment);
  let sitting = readSitting(set, day, state);

  // Travel or a corrected clock can also turn the day backwards.
  for (const adjacentDay of [addDays(day, -1), addDays(day, 1)]) {
    const candidate = readSitting(set, adjacentDay, state);
    const { lastTapAt, status } = candidate;
    if (lastTapAt === null || Math.abs(now - lastTapAt) >= HOUR_MS) continue;
    const wasFinishedBeforeTurn = status === 'completed' && lastTapAt < startsAt;
    if (!wasFinishedBeforeTurn && lastTapAt > (sitting.lastTapAt ?? 0)) sitting = candidate;
  }

  if (set.dailySetId === null && wasCompletedOverAnHourAgo(sitting, now)) {
    return { day, counts: new Map(), status: null, lastTapAt: null, isRenewal: true };
  }
  return sitting;
}

export function wasCompletedOverAnHourAgo({ status, lastTapAt }: Sitting, now: number): boolean {
  return status === 'completed' && lastTapAt !== null && now - lastTapAt >= HOUR_MS;
}
