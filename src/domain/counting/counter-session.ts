import type { Occasion } from '@/domain/book/occasion';
import { parseWholeNumber } from '@/domain/text/digits';
import type { DayKey } from '@/domain/time/day-key';

export const TARGET_RANGE = { min: 1, max: 9999 } as const;

/** "My daily set" has the reader's own targets, so it is counted as an occasion of its own. */
export type CountOccasion = Occasion | 'personal';

/** Every field is null for the free counter. */
export interface CounterIdentity {
  readonly itemId: number | null;
  readonly day: DayKey | null;
  readonly occasion: CountOccasion | null;
}

export interface CounterSession extends CounterIdentity {
  readonly target: number;
  readonly count: number;
  readonly completedAt: number | null;
  readonly updatedAt: number;
}

export const INITIAL_FREE_SESSION: CounterSession = {
  itemId: null,
  day: null,
  occasion: null,
  target: 33,
  count: 0,
  completedAt: null,
  updatedAt: 0,
};

export function getSessionKey({ itemId, day, occasion }: CounterIdentity): string {
  return itemId === null ? 'free' : [itemId, day, occasion ?? 'day'].join('_');
}

/** The one rule behind a tap, a take-back, a reset and a change of target. */
export function updateSession(
  session: CounterSession,
  changes: Partial<Pick<CounterSession, 'count' | 'target'>>,
  now: number,
): CounterSession {
  const count = Math.max(0, changes.count ?? session.count);
  const target = changes.target ?? session.target;
  const completedAt = count >= target ? (session.completedAt ?? now) : null;
  return { ...session, count, target, completedAt, updatedAt: now };
}

/** Returns null unless `input` is a whole number within TARGET_RANGE. */
export function parseTarget(input: string): number | null {
  const target = parseWholeNumber(input);
  return target !== null && target >= TARGET_RANGE.min && target <= TARGET_RANGE.max
    ? target
    : null;
}
