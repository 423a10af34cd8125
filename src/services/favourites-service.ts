import type { Item } from '@/domain/book/item';
import type { Favourite } from '@/domain/favourites/favourite';
import { combineObservables, deriveObservable, type Observable } from '@/domain/observable';
import type { Clock } from '@/domain/ports/clock';
import { favouritesTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

import type { LibraryService } from './library-service';

export class FavouritesService {
  readonly byItemId: Observable<ReadonlyMap<number, Favourite>>;
  /** Newest first. */
  readonly items: Observable<readonly Item[]>;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    library: LibraryService,
  ) {
    this.byItemId = store.observeTable(favouritesTable);
    this.items = deriveObservable(
      combineObservables(this.byItemId, library.customItems),
      ([favourites]) =>
        [...favourites.values()]
          .sort((a, b) => b.createdAt - a.createdAt)
          .flatMap(({ itemId }) => library.getItem(itemId) ?? []),
    );
  }

  addFavourite(itemId: number): Promise<void> {
    return this.store.write((transaction) => {
      if (transaction.get(favouritesTable, itemId)) return;
      // Stays the newest even when the clock has been set back.
      const timestamps = transaction.getAll(favouritesTable).map(({ createdAt }) => createdAt + 1);
      transaction.put(favouritesTable, {
        itemId,
        createdAt: Math.max(this.clock.getNow(), ...timestamps),
      });
    });
  }

  /** Resolves with the removed favourite, which `restoreFavourite` puts back at its old index. */
  removeFavourite(itemId: number): Promise<Favourite | undefined> {
    return this.store.write((transaction) => {
      const favourite = transaction.get(favouritesTable, itemId);
      transaction.remove(favouritesTable, itemId);
      return favourite;
    });
  }

  restoreFavourite(favourite: Favourite): Promise<void> {
    return this.store.write((transaction) => transaction.put(favouritesTable, favourite));
  }
}
