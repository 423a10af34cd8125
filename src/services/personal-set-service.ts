import type { Item } from '@/domain/book/item';
import { combineObservables, deriveObservable, type Observable } from '@/domain/observable';
import {
  insertEntry,
  type PersonalSetEntry,
  reinsertEntry,
  sortEntries,
} from '@/domain/personal-set/personal-set';
import { personalSetTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

import type { LibraryService } from './library-service';

export class PersonalSetService {
  readonly byItemId: Observable<ReadonlyMap<number, PersonalSetEntry>>;
  /** In the reader's order, each with the reader's count as its `repeat`. */
  readonly items: Observable<readonly Item[]>;

  constructor(
    private readonly store: Store,
    library: LibraryService,
  ) {
    this.byItemId = store.observeTable(personalSetTable);
    const sources = combineObservables(this.byItemId, library.customItems);
    this.items = deriveObservable(sources, ([entries]) =>
      sortEntries(entries.values()).flatMap(({ itemId, repeat }) => {
        const item = library.getItem(itemId);
        return item ? { ...item, repeat } : [];
      }),
    );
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
    return this.store.write((transaction) => {
      const entry = transaction.get(personalSetTable, itemId);
      transaction.remove(personalSetTable, itemId);
      return entry;
    });
  }

  restoreEntry(entry: PersonalSetEntry): Promise<void> {
    return this.store.write((transaction) => {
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
    return this.store.write((transaction) => {
      const entry = transaction.get(personalSetTable, itemId);
      if (entry) transaction.put(personalSetTable, { ...entry, repeat });
    });
  }
}
