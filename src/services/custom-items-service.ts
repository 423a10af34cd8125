import type { Item } from '@/domain/book/item';
import type { CustomItem } from '@/domain/custom-items/custom-item';
import type { CustomItemValues } from '@/domain/custom-items/custom-item-input';
import { MAX_CUSTOM_ITEM_COUNT } from '@/domain/custom-items/limits';
import type { Favourite } from '@/domain/favourites/favourite';
import { deriveObservable, type Observable } from '@/domain/observable';
import { type PersonalSetEntry, reinsertEntry } from '@/domain/personal-set/personal-set';
import type { Clock } from '@/domain/ports/clock';
import { customItemsTable, favouritesTable, personalSetTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import type { Transaction } from '@/storage/transaction';

import type { LibraryService } from './library-service';

/** Every row that a deletion removed. */
export interface DeletedCustomItem {
  readonly item: CustomItem;
  readonly favourite: Favourite | undefined;
  readonly setEntry: PersonalSetEntry | undefined;
}

export class CustomItemsService {
  /** Newest first. */
  readonly items: Observable<readonly Item[]>;
  /** True at MAX_CUSTOM_ITEM_COUNT, when `addItem` and `restoreItem` reject. */
  readonly isFull: Observable<boolean>;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    library: LibraryService,
  ) {
    this.items = deriveObservable(library.customItems, (items) =>
      [...items.keys()].sort((a, b) => b - a).flatMap((id) => library.getItem(id) ?? []),
    );
    this.isFull = deriveObservable(
      library.customItems,
      ({ size }) => size >= MAX_CUSTOM_ITEM_COUNT,
    );
  }

  /** Resolves with the new item's id. */
  addItem(values: CustomItemValues): Promise<number> {
    return this.store.write((transaction) => {
      const now = this.clock.getNow();
      // Stays unique, and the newest, even when the clock has been set back.
      const id = Math.max(now, ...transaction.getAll(customItemsTable).map((item) => item.id + 1));
      insertItem(transaction, { ...values, id, updatedAt: now });
      return id;
    });
  }

  /** The personal set follows a new `repeat`, unless it has a different count for the item. */
  updateItem(id: number, values: CustomItemValues): Promise<void> {
    return this.store.write((transaction) => {
      const item = getExistingItem(transaction, id);
      const updatedAt = Math.max(this.clock.getNow(), item.updatedAt + 1);
      transaction.put(customItemsTable, { ...values, id, updatedAt });
      const setEntry = transaction.get(personalSetTable, id);
      if (setEntry?.repeat === item.repeat) {
        transaction.put(personalSetTable, { ...setEntry, repeat: values.repeat });
      }
    });
  }

  deleteItem(id: number): Promise<DeletedCustomItem> {
    return this.store.write((transaction) => {
      const deleted = {
        item: getExistingItem(transaction, id),
        favourite: transaction.get(favouritesTable, id),
        setEntry: transaction.get(personalSetTable, id),
      };
      transaction.remove(customItemsTable, id);
      transaction.remove(favouritesTable, id);
      transaction.remove(personalSetTable, id);
      return deleted;
    });
  }

  restoreItem({ item, favourite, setEntry }: DeletedCustomItem): Promise<void> {
    return this.store.write((transaction) => {
      insertItem(transaction, item);
      if (favourite) transaction.put(favouritesTable, favourite);
      if (setEntry) {
        const entries = transaction.getAll(personalSetTable);
        transaction.replaceAll(personalSetTable, reinsertEntry(entries, setEntry));
      }
    });
  }
}

function getExistingItem(transaction: Transaction, id: number): CustomItem {
  const item = transaction.get(customItemsTable, id);
  if (!item) throw new Error(`No custom item has id ${id}`);
  return item;
}

function insertItem(transaction: Transaction, item: CustomItem): void {
  if (transaction.getAll(customItemsTable).length >= MAX_CUSTOM_ITEM_COUNT) {
    throw new RangeError(`Custom item count would exceed ${MAX_CUSTOM_ITEM_COUNT}`);
  }
  transaction.put(customItemsTable, item);
}
