import type { Item } from '@/domain/book/item';
import { combineObservables, deriveObservable, type Observable } from '@/domain/observable';
import {
  createPersonalSet,
  insertEntry,
  type PersonalSetEntry,
  reinsertEntry,
  sortEntries,
} from '@/domain/personal-set/personal-set';
import { type ItemSet, resolveSitting } from '@/domain/practice/sitting';
import { personalSetTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import type { Transaction } from '@/storage/transaction';

import type { LibraryService } from './library-service';
import { SittingWriter } from './sitting-writer';
import type { TimeService } from './time-service';

export class PersonalSetService {
  readonly byItemId: Observable<ReadonlyMap<number, PersonalSetEntry>>;
  /** In the reader's order, each with the reader's count as its `repeat`. */
  readonly items: Observable<readonly Item[]>;

  constructor(
    private readonly store: Store,
    private readonly library: LibraryService,
    private readonly time: TimeService,
  ) {
    this.byItemId = store.observeTable(personalSetTable);
    const sources = combineObservables(this.byItemId, library.customItems);
    this.items = deriveObservable(sources, ([entries]) => this.listItems(entries.values()));
  }

  /** Appends `item` with its own count. Does nothing if the set already has it. */
  addItem({ id: itemId, repeat }: Item): Promise<void> {
    return this.store.write((transaction) => {
      if (transaction.get(personalSetTable, itemId)) return;
      const positions = transaction.getAll(personalSetTable).map(({ position }) => position + 1);
      transaction.put(personalSetTable, { itemId, position: Math.max(0, ...positions), repeat });
    });
  }

  /** Resolves with the removed entry, which `restoreEntry` puts back at its old index. */
  removeItem(itemId: number): Promise<PersonalSetEntry | undefined> {
    return this.writeAndRecordStatus((transaction) => {
      const entry = transaction.get(personalSetTable, itemId);
      transaction.remove(personalSetTable, itemId);
      return entry;
    });
  }

  restoreEntry(entry: PersonalSetEntry): Promise<void> {
    return this.writeAndRecordStatus((transaction) => {
      const entries = transaction.getAll(personalSetTable);
      transaction.replaceAll(personalSetTable, reinsertEntry(entries, entry));
    });
  }

  moveItem(itemId: number, index: number): Promise<void> {
    return this.store.write((transaction) => {
      const entry = transaction.get(personalSetTable, itemId);
      if (!entry) return;
      const entries = transaction.getAll(personalSetTable);
      transaction.replaceAll(personalSetTable, insertEntry(entries, entry, index));
    });
  }

  setRepeat(itemId: number, repeat: number): Promise<void> {
    return this.writeAndRecordStatus((transaction) => {
      const entry = transaction.get(personalSetTable, itemId);
      if (entry) transaction.put(personalSetTable, { ...entry, repeat });
    });
  }

  private listItems(entries: Iterable<PersonalSetEntry>): Item[] {
    return sortEntries(entries).flatMap(({ itemId, repeat }) => {
      const item = this.library.getItem(itemId);
      return item ? { ...item, repeat } : [];
    });
  }

  /** For an edit that can complete today's sitting without a tap, or undo that. */
  private writeAndRecordStatus<Result>(
    mutate: (transaction: Transaction) => Result,
  ): Promise<Result> {
    return this.store.write((transaction) => {
      const writer = new SittingWriter(transaction, this.time.getExactMoment());
      const readSet = (): ItemSet =>
        createPersonalSet(this.listItems(transaction.getAll(personalSetTable)));
      const { day, status } = resolveSitting(readSet(), writer.state);
      const result = mutate(transaction);
      const editedSet = readSet();
      // Emptying the set does not undo what was recited today.
      if (editedSet.items.length > 0) writer.recordStatusChange(editedSet, day, status);
      return result;
    });
  }
}
