import type { Observable } from '@/domain/observable';
import type { PracticeMonth } from '@/domain/practice/practice-record';
import { practiceMonthsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

/** Reads the practice record. Counting writes it, in the same transaction as each tap. */
export class RecordService {
  /** Keyed by YYYY-MM. */
  readonly months: Observable<ReadonlyMap<string, PracticeMonth>>;

  constructor(store: Store) {
    this.months = store.observeTable(practiceMonthsTable);
  }
}
