import { type DayPeriod, type Occasion, type Prayer, PRAYERS } from '@/domain/book/occasion';
import { MINUTE_MS } from '@/domain/time/day-key';

import { AFTER_PRAYER_CHAPTER_ID, type BookSetId, getChapterOccasions } from './daily-set';
import type { Moment } from './day-schedule';
import { type Sitting, wasCompletedOverAnHourAgo } from './sitting';

// Shorter than the gap between any two prayers, so a set left unfinished on purpose is not resumed.
const RESUME_WINDOW_MS = 20 * MINUTE_MS;

export type SittingLookup = (setId: BookSetId) => Sitting;

export function getCurrentPrayer({ now, schedule }: Moment): Prayer {
  return PRAYERS.findLast((prayer) => schedule.prayerStarts[prayer] <= now) ?? 'fajr';
}

export function getCurrentPeriod({ now, schedule }: Moment): DayPeriod {
  return now < schedule.prayerStarts.asr ? 'morning' : 'evening';
}

/** Returns the most recently tapped of `setIds` that the reader is still in the middle of. */
export function findInterruptedSet<SetId extends BookSetId>(
  setIds: readonly SetId[],
  getSitting: SittingLookup,
  { now, schedule }: Moment,
): SetId | undefined {
  const interruptedSets = setIds.flatMap((setId) => {
    const { status, lastTapAt, day } = getSitting(setId);
    if (status !== 'begun' || lastTapAt === null) return [];
    const isCarriedOver = day < schedule.day;
    return isCarriedOver || Math.abs(now - lastTapAt) < RESUME_WINDOW_MS
      ? { setId, lastTapAt }
      : [];
  });
  return interruptedSets.sort((a, b) => b.lastTapAt - a.lastTapAt)[0]?.setId;
}

function preselectPrayer(getSitting: SittingLookup, moment: Moment): Prayer {
  const prayer = getCurrentPrayer(moment);
  // Clock hours are a guess, which a set finished long ago corrects.
  const isOutdated =
    !moment.schedule.hasPrayerTimes && wasCompletedOverAnHourAgo(getSitting(prayer), moment.now);
  return isOutdated ? (PRAYERS[PRAYERS.indexOf(prayer) + 1] ?? prayer) : prayer;
}

/** Returns null for a chapter that has no occasions. */
export function preselectOccasion(
  chapterId: number,
  getSitting: SittingLookup,
  moment: Moment,
): Occasion | null {
  const occasions = getChapterOccasions(chapterId);
  if (occasions.length === 0) return null;
  return (
    findInterruptedSet(occasions, getSitting, moment) ??
    (chapterId === AFTER_PRAYER_CHAPTER_ID
      ? preselectPrayer(getSitting, moment)
      : getCurrentPeriod(moment))
  );
}
