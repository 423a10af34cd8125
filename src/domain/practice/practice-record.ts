import type { DayKey } from '@/domain/time/day-key';

import { DAILY_SET_IDS, type DailySetId } from './daily-set';

export type SetStatus = 'begun' | 'completed';

export interface PracticeDay {
  readonly tapCount: number;
  readonly sets: Readonly<Partial<Record<DailySetId, SetStatus>>>;
}

/** Days are stored by month, so that ten years of practice are 120 rows to load. */
export interface PracticeMonth {
  /** YYYY-MM. */
  readonly month: string;
  readonly days: Readonly<Record<DayKey, PracticeDay>>;
}

export const EMPTY_PRACTICE_DAY: PracticeDay = { tapCount: 0, sets: {} };

export function getMonthKey(day: DayKey): string {
  return day.slice(0, 7);
}

export function addTaps(practiceDay: PracticeDay, delta: number): PracticeDay {
  return { ...practiceDay, tapCount: Math.max(0, practiceDay.tapCount + delta) };
}

/**
 * Records a sitting's change of status. A set that is recited again stays completed; only taking
 * back its completing tap lowers it.
 */
export function recordSetStatus(
  practiceDay: PracticeDay,
  setId: DailySetId,
  transition: { readonly from: SetStatus | null; readonly to: SetStatus | null },
): PracticeDay {
  const { [setId]: recordedStatus, ...otherSets } = practiceDay.sets;
  if (recordedStatus === 'completed' && transition.from !== 'completed') return practiceDay;
  const sets = transition.to === null ? otherSets : { ...otherSets, [setId]: transition.to };
  return { ...practiceDay, sets };
}

/** Returns the sets that were begun or completed, in the order of a day. */
export function listRecordedSets({
  sets,
}: PracticeDay): { setId: DailySetId; status: SetStatus }[] {
  return DAILY_SET_IDS.flatMap((setId) => {
    const status = sets[setId];
    return status ? { setId, status } : [];
  });
}
