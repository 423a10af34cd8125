import { getProgress, type Recitation } from '@/domain/practice/recitation';
import { findResumeIndex } from '@/domain/practice/recitation-position';
import { recitationPositionsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

import type { PracticeService } from './practice-service';

/** Remembers where each guided recitation stopped. */
export class RecitationPositionService {
  constructor(
    private readonly store: Store,
    private readonly practice: PracticeService,
  ) {}

  getResumeIndex({ key, steps }: Recitation): number {
    const state = this.practice.state.get();
    return findResumeIndex(
      getProgress(steps, state),
      this.store.get(recitationPositionsTable, key),
      state.moment.now,
    );
  }

  /** An `index` past the last step clears the position. */
  async saveIndex({ key, steps }: Recitation, index: number): Promise<void> {
    // Turning a page is only reading, which the reader can do without a database.
    if (!this.store.isOpen()) return;
    await this.store.write((transaction) => {
      const step = steps[index];
      if (!step) return transaction.remove(recitationPositionsTable, key);
      const state = this.practice.state.get();
      const { day } = getProgress(steps, state);
      transaction.put(recitationPositionsTable, {
        recitationKey: key,
        itemId: step.item.id,
        day,
        updatedAt: state.moment.now,
      });
    });
  }
}
