import type { Chapter } from '@/domain/book/book';
import { deriveObservable, type Observable } from '@/domain/observable';
import type { Clock } from '@/domain/ports/clock';
import { pinnedChaptersTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

import type { LibraryService } from './library-service';

export class PinnedChaptersService {
  /** In the printed order. */
  readonly chapters: Observable<readonly Chapter[]>;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    library: LibraryService,
  ) {
    this.chapters = deriveObservable(store.observeTable(pinnedChaptersTable), (pins) =>
      library.book.chapters.filter(({ id }) => pins.has(id)),
    );
  }

  pinChapter(chapterId: number): Promise<void> {
    return this.store.write((transaction) =>
      transaction.put(pinnedChaptersTable, { chapterId, createdAt: this.clock.getNow() }),
    );
  }

  unpinChapter(chapterId: number): Promise<void> {
    return this.store.write((transaction) => transaction.remove(pinnedChaptersTable, chapterId));
  }
}
