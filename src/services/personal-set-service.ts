import type { Item } from '@/domain/book/item';
import { combineObservables, deriveObservable, type Observable } from '@/domain/observable';
import { personalSetTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

import type { LibraryService } from './library-service';

export class PersonalSetService {
  /** In the reader's order, each with the reader's count as its `repeat`. */
  readonly items: Observable<readonly Item[]>;

  constructor(store: Store, library: LibraryService) {
    const sources = combineObservables(store.observeTable(personalSetTable), library.customItems);
    this.items = deriveObservable(sources, ([entries]) =>
      [...entries.values()]
        .sort((a, b) => a.position - b.position)
        .flatMap(({ itemId, repeat }) => {
          const item = library.getItem(itemId);
          return item ? { ...item, repeat } : [];
        }),
    );
  }
}
