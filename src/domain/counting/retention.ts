import type { DayKey } from '@/domain/time/day-key';

import type { CounterSession } from './counter-session';

const RETAINED_DAY_COUNT = 3;

/**
 * Older days need only their practice record. The latest stored days before `today` are kept,
 * instead of a fixed date range, so that a launch with a wrong clock cannot remove current counts.
 */
export function findOutdatedSessions(
  sessions: readonly CounterSession[],
  today: DayKey,
): CounterSession[] {
  const pastDays = new Set(sessions.flatMap(({ day }) => (day !== null && day < today ? day : [])));
  const outdatedDays = new Set([...pastDays].sort().slice(0, -RETAINED_DAY_COUNT));
  return sessions.filter(({ day }) => day !== null && outdatedDays.has(day));
}
