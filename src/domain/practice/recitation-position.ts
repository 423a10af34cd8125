import type { DayKey } from '@/domain/time/day-key';

/** The item that a guided recitation last showed. */
export interface RecitationPosition {
  readonly recitationKey: string;
  readonly itemId: number;
  readonly day: DayKey;
  readonly updatedAt: number;
}
