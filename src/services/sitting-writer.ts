import { getSessionKey, updateSession } from '@/domain/counting/counter-session';
import type { Moment } from '@/domain/practice/day-schedule';
import { addTaps, recordSetStatus, type SetStatus } from '@/domain/practice/practice-record';
import type { Step } from '@/domain/practice/recitation';
import {
  getCounterIdentity,
  type ItemSet,
  type PracticeState,
  readSitting,
  resolveSitting,
} from '@/domain/practice/sitting';
import type { DayKey } from '@/domain/time/day-key';
import { counterSessionsTable } from '@/storage/reader-tables';
import type { Transaction } from '@/storage/transaction';

import { updatePracticeDay } from './practice-record-writes';

/** Reads and changes the counts of the current sittings inside one transaction. */
export class SittingWriter {
  readonly state: PracticeState;

  constructor(
    readonly transaction: Transaction,
    moment: Moment,
  ) {
    this.state = { moment, sessions: { get: (key) => transaction.get(counterSessionsTable, key) } };
  }

  getCount({ item, set }: Step): number {
    return resolveSitting(set, this.state).counts.get(item.id) ?? 0;
  }

  /** Leaves the practice record as it is. */
  setCount({ item, set }: Step, count: number): void {
    const { day, isRenewal } = resolveSitting(set, this.state);
    if (isRenewal) {
      const expiredKeys = set.items.map((setItem) =>
        getSessionKey(getCounterIdentity(setItem, set, day)),
      );
      expiredKeys.forEach((key) => this.transaction.remove(counterSessionsTable, key));
    }
    const identity = getCounterIdentity(item, set, day);
    const changes = { count, target: item.repeat };
    const emptySession = { ...identity, ...changes, completedAt: null, updatedAt: 0 };
    const session = this.state.sessions.get(getSessionKey(identity)) ?? emptySession;
    this.transaction.put(
      counterSessionsTable,
      updateSession(session, changes, this.state.moment.now),
    );
  }

  /** Adds `delta` taps to the step's count, and records them for each of `affectedSets`. */
  addTaps(step: Step, delta: number, affectedSets: readonly ItemSet[]): void {
    const { day, counts } = resolveSitting(step.set, this.state);
    const previousStatuses = new Map(
      affectedSets.map((set) => [set, readSitting(set, day, this.state).status]),
    );
    this.setCount(step, (counts.get(step.item.id) ?? 0) + delta);

    updatePracticeDay(this.transaction, this.state.moment.schedule.day, (record) =>
      addTaps(record, delta),
    );
    previousStatuses.forEach((status, set) => this.recordStatusChange(set, day, status));
  }

  /** Updates the practice record if the set's status on `day` is no longer `previousStatus`. */
  recordStatusChange(set: ItemSet, day: DayKey, previousStatus: SetStatus | null): void {
    const { dailySetId } = set;
    const { status } = readSitting(set, day, this.state);
    if (dailySetId === null || status === previousStatus) return;
    updatePracticeDay(this.transaction, day, (record) =>
      recordSetStatus(record, dailySetId, { from: previousStatus, to: status }),
    );
  }
}
