import { findOutdatedSessions } from '@/domain/counting/retention';
import { getSessionKey } from '@/domain/counting/counter-session';
import { getProgress, type Recitation, type Step } from '@/domain/practice/recitation';
import { counterSessionsTable, recitationPositionsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

import type { PracticeService } from './practice-service';
import { SittingWriter } from './sitting-writer';
import type { TapFeedback, TapOutcome } from './tap-feedback';
import type { TimeService } from './time-service';

interface TapOptions {
  /** The sequence being recited, whose end has its own signal. */
  readonly steps?: readonly Step[];
  /** Ignores a tap on a complete item instead of counting on. */
  readonly stopsAtTarget?: boolean;
}

/** The counts that the Counter, the chapter's cards and guided recitation share. */
export class CountingService {
  constructor(
    private readonly store: Store,
    private readonly practice: PracticeService,
    private readonly time: TimeService,
    private readonly feedback: TapFeedback,
  ) {}

  async addTap(
    step: Step,
    { steps = [], stopsAtTarget = false }: TapOptions = {},
  ): Promise<TapOutcome> {
    const outcome = await this.writeSittings((writer): TapOutcome => {
      const remainingCount = step.item.repeat - writer.getCount(step);
      if (remainingCount <= 0 && stopsAtTarget) return 'ignored';
      const isSetComplete = (): boolean => getProgress(steps, writer.state).isComplete;
      const canCompleteSet = remainingCount === 1 && !isSetComplete();
      writer.addTaps(step, 1, this.practice.listAffectedSets(step));
      if (canCompleteSet && isSetComplete()) return 'setCompleted';
      return remainingCount === 1 ? 'itemCompleted' : 'counted';
    });
    this.feedback.signalOutcome(outcome);
    return outcome;
  }

  undoTap(step: Step): Promise<void> {
    return this.writeSittings((writer) => {
      if (writer.getCount(step) === 0) return;
      writer.addTaps(step, -1, this.practice.listAffectedSets(step));
    });
  }

  resetCount(step: Step): Promise<void> {
    return this.writeSittings((writer) => writer.setCount(step, 0));
  }

  restartRecitation({ key, steps }: Recitation): Promise<void> {
    return this.writeSittings((writer) => {
      const countedSteps = steps.filter((step) => writer.getCount(step) > 0);
      countedSteps.forEach((step) => writer.setCount(step, 0));
      writer.transaction.remove(recitationPositionsTable, key);
    });
  }

  removeOutdatedSessions(): Promise<void> {
    return this.store.write((transaction) => {
      const { day } = this.time.moment.get().schedule;
      for (const session of findOutdatedSessions(transaction.getAll(counterSessionsTable), day)) {
        transaction.remove(counterSessionsTable, getSessionKey(session));
      }
    });
  }

  private writeSittings<Result>(mutate: (writer: SittingWriter) => Result): Promise<Result> {
    return this.store.write((transaction) =>
      mutate(new SittingWriter(transaction, this.time.getExactMoment())),
    );
  }
}
