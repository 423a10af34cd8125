import type { Item } from '@/domain/book/item';
import type { DayKey } from '@/domain/time/day-key';

import { type Counts, isSetComplete } from './completion';
import { type ItemSet, type PracticeState, resolveSitting, type Sitting } from './sitting';

/** An item, with the set in whose sitting it is counted. */
export interface Step {
  readonly item: Item;
  readonly set: ItemSet;
}

/** A sequence to recite. The steps of the favourites belong to many sets; others share one. */
export interface Recitation {
  readonly key: string;
  readonly steps: readonly Step[];
}

export interface Progress {
  readonly items: readonly Item[];
  readonly counts: Counts;
  readonly day: DayKey;
  readonly hasTaps: boolean;
  readonly isComplete: boolean;
}

export function createSteps(set: ItemSet): Step[] {
  return set.items.map((item) => ({ item, set }));
}

export function getProgress(steps: readonly Step[], state: PracticeState): Progress {
  const sittingsBySet = new Map<ItemSet, Sitting>();
  const counts = new Map<number, number>();
  for (const { item, set } of steps) {
    const sitting = sittingsBySet.get(set) ?? resolveSitting(set, state);
    sittingsBySet.set(set, sitting);
    counts.set(item.id, sitting.counts.get(item.id) ?? 0);
  }
  const sittings = [...sittingsBySet.values()];
  const items = steps.map(({ item }) => item);
  return {
    items,
    counts,
    day: sittings[0]?.day ?? state.moment.schedule.day,
    hasTaps: sittings.some(({ lastTapAt }) => lastTapAt !== null),
    isComplete: isSetComplete(items, counts),
  };
}
