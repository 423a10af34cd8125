import type { Item } from '@/domain/book/item';
import { type DayKey, MINUTE_MS } from '@/domain/time/day-key';

import { getUnfinishedItems, isChoiceComplete, isItemComplete } from './completion';
import type { Progress } from './recitation';

// A position that outlives this without any tap belongs to a sitting that has since been renewed.
const UNCOUNTED_POSITION_LIFETIME_MS = 30 * MINUTE_MS;

/** The item that a guided recitation last showed. */
export interface RecitationPosition {
  readonly recitationKey: string;
  readonly itemId: number;
  readonly day: DayKey;
  readonly updatedAt: number;
}

function isPending(item: Item, { items, counts }: Progress): boolean {
  if (isItemComplete(item, counts)) return false;
  if (item.role !== 'alternative') return true;
  const alternatives = items.filter(
    ({ role, chapterId }) => role === 'alternative' && chapterId === item.chapterId,
  );
  return !alternatives.some((alternative) => isChoiceComplete(alternative, alternatives, counts));
}

/** Returns the index of the next item left to say, or the item count when there is none. */
export function findNextIndex(progress: Progress, currentIndex: number): number {
  const { items } = progress;
  const nextIndex = items.findIndex(
    (item, index) => index > currentIndex && isPending(item, progress),
  );
  return nextIndex === -1 ? items.length : nextIndex;
}

export function findResumeIndex(
  progress: Progress,
  position: RecitationPosition | undefined,
  now: number,
): number {
  const { items, counts, day, hasTaps, isComplete } = progress;
  const isCurrent =
    position?.day === day && (hasTaps || now - position.updatedAt < UNCOUNTED_POSITION_LIFETIME_MS);
  const storedIndex = isCurrent ? items.findIndex(({ id }) => id === position.itemId) : -1;
  if (storedIndex !== -1) return findNextIndex(progress, storedIndex - 1);
  if (isComplete) return items.length;
  const [firstUnfinishedItem] = getUnfinishedItems(items, counts);
  return hasTaps && firstUnfinishedItem ? items.indexOf(firstUnfinishedItem) : 0;
}
