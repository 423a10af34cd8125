import { createObservable, type Unsubscribe, type WritableObservable } from '@/domain/observable';
import { SearchEngine } from '@/domain/search/search-engine';
import type { SearchResult } from '@/domain/search/search-result';

import type { LibraryService } from './library-service';

/** The longest that indexing may delay a tap or a keystroke. */
const SLICE_MS = 6;
const SLICES_PER_SNAPSHOT = 20;

export interface SearchSnapshot {
  /** While false, an empty answer does not mean that nothing matches. */
  readonly isComplete: boolean;
  readonly findResults: (query: string) => readonly SearchResult[];
}

/** Builds the search index in time slices, and keeps it in step with the custom items. */
export class SearchService {
  /** Replaced whenever a query's results may have changed. */
  readonly snapshot: WritableObservable<SearchSnapshot>;
  private engine: SearchEngine | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private sliceCount = 0;
  private includesCustomItems = false;

  constructor(private readonly library: LibraryService) {
    this.snapshot = createObservable(this.createSnapshot(false));
  }

  start(): Unsubscribe {
    this.scheduleSlice();
    const unsubscribe = this.library.customItems.subscribe(() => {
      if (this.includesCustomItems) this.syncCustomItems();
    });
    return () => {
      unsubscribe();
      clearTimeout(this.timer);
    };
  }

  /** Custom items can take seconds to index, so they wait until the reader first searches. */
  includeCustomItems(): void {
    if (this.includesCustomItems) return;
    this.includesCustomItems = true;
    if (this.hasCustomItems()) this.syncCustomItems();
  }

  private hasCustomItems(): boolean {
    return this.library.customItems.get().size > 0;
  }

  private getEngine(): SearchEngine {
    return (this.engine ??= new SearchEngine(this.library.book));
  }

  private createSnapshot(isComplete: boolean): SearchSnapshot {
    return { isComplete, findResults: (query) => this.getEngine().search(query) };
  }

  private syncCustomItems(): void {
    this.getEngine().setCustomItems([...this.library.customItems.get().values()]);
    this.snapshot.set(this.createSnapshot(false));
    this.scheduleSlice();
  }

  private scheduleSlice(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.indexSlice(), 0);
  }

  private indexSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    while (this.getEngine().indexNext()) {
      if (performance.now() < deadline) continue;
      this.sliceCount += 1;
      if (this.sliceCount % SLICES_PER_SNAPSHOT === 0)
        this.snapshot.set(this.createSnapshot(false));
      this.scheduleSlice();
      return;
    }
    this.snapshot.set(this.createSnapshot(true));
  }
}
