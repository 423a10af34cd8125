import {
  type CounterSession,
  getSessionKey,
  INITIAL_FREE_SESSION,
  updateSession,
} from '@/domain/counting/counter-session';
import { deriveObservable, type Observable } from '@/domain/observable';
import { addTaps } from '@/domain/practice/practice-record';
import { counterSessionsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import type { Transaction } from '@/storage/transaction';

import { updatePracticeDay } from './practice-record-writes';
import type { TapFeedback, TapOutcome } from './tap-feedback';
import type { TimeService } from './time-service';

const SESSION_KEY = getSessionKey(INITIAL_FREE_SESSION);

function readSession(transaction: Transaction): CounterSession {
  return transaction.get(counterSessionsTable, SESSION_KEY) ?? INITIAL_FREE_SESSION;
}

/** The counter without an item. It has no sittings, and resets only by hand. */
export class FreeCounterService {
  readonly session: Observable<CounterSession>;

  constructor(
    private readonly store: Store,
    private readonly time: TimeService,
    private readonly feedback: TapFeedback,
  ) {
    this.session = deriveObservable(
      store.observeRow(counterSessionsTable, SESSION_KEY),
      (session) => session ?? INITIAL_FREE_SESSION,
    );
  }

  async addTap(): Promise<TapOutcome> {
    const { count, target } = await this.changeCount(1);
    const outcome = count === target ? 'itemCompleted' : 'counted';
    this.feedback.signalOutcome(outcome);
    return outcome;
  }

  async undoTap(): Promise<void> {
    await this.changeCount(-1);
  }

  resetCount(): Promise<void> {
    return this.writeChanges({ count: 0 });
  }

  setTarget(target: number): Promise<void> {
    return this.writeChanges({ target });
  }

  private changeCount(delta: number): Promise<CounterSession> {
    return this.store.write((transaction) => {
      const { now, schedule } = this.time.getExactMoment();
      const previous = readSession(transaction);
      const session = updateSession(previous, { count: previous.count + delta }, now);
      transaction.put(counterSessionsTable, session);
      updatePracticeDay(transaction, schedule.day, (day) =>
        addTaps(day, session.count - previous.count),
      );
      return session;
    });
  }

  private writeChanges(changes: { count: number } | { target: number }): Promise<void> {
    return this.store.write((transaction) => {
      const { now } = this.time.getExactMoment();
      transaction.put(counterSessionsTable, updateSession(readSession(transaction), changes, now));
    });
  }
}
