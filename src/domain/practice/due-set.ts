import { MINUTE_MS } from '@/domain/time/day-key';

import { BOOK_SET_IDS, type BookSetId } from './daily-set';
import type { Moment } from './day-schedule';
import {
  findInterruptedSet,
  getCurrentPeriod,
  getCurrentPrayer,
  type SittingLookup,
} from './preselection';

// For this long after a prayer's time begins, the reader has probably just prayed it.
const JUST_PRAYED_WINDOW_MS = 45 * MINUTE_MS;

/** Lists the sets that suit `moment`, the most fitting first. */
function listFittingSets(getSitting: SittingLookup, moment: Moment): [BookSetId, ...BookSetId[]] {
  const { now, schedule } = moment;
  if (now >= schedule.nextWakingStart) return ['waking'];

  const prayer = getCurrentPrayer(moment);
  const periodSet = now >= schedule.sleepStart ? 'sleep' : getCurrentPeriod(moment);
  const hasJustPrayed =
    schedule.hasPrayerTimes && now - schedule.prayerStarts[prayer] < JUST_PRAYED_WINDOW_MS;
  const sets: [BookSetId, BookSetId] = hasJustPrayed ? [prayer, periodSet] : [periodSet, prayer];

  if (periodSet === 'sleep' && getSitting('sleep').status === 'completed') return ['sleep'];
  const hasJustWoken =
    now < schedule.wakingEnd && sets.every((setId) => getSitting(setId).status === null);
  return hasJustWoken ? ['waking', ...sets] : sets;
}

/** Returns the set to offer now. It is a completed one only when nothing is left to recite. */
export function findDueSet(getSitting: SittingLookup, moment: Moment): BookSetId {
  const fittingSets = listFittingSets(getSitting, moment);
  return (
    findInterruptedSet(BOOK_SET_IDS, getSitting, moment) ??
    fittingSets.find((setId) => getSitting(setId).status !== 'completed') ??
    fittingSets[0]
  );
}
