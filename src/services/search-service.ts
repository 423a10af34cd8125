import { createObservable, type Unsubscribe, type WritableObservable } from '@/domain/observable';
import { SearchEngine } from '@/domain/search/search-engine';
import type { SearchResult } from '@/domain/search/search-result';
import { createSnippet } from '@/domain/search/snippet';

import type { LibraryService } from './library-service';

/** The longest that indexing may delay a tap or a keystroke. */
const SLICE_MS = 8;
const SLICES_PER_SNAPSHOT = 20;
/** A first letter and a whole word, in each script. */
const WARM_UP_QUERIES = ['m', 'morning', 'ص', 'الصباح'];

export interface SearchSnapshot {
  /** While false, an empty answer does not mean that nothing matches. */
  readonly isComplete: boolean;
  readonly findResults: (query: string) => readonly SearchResult[];
}

/** Builds the search index in time slices, and keeps it in sync with the custom items. */
export class SearchService {
  /** Replaced whenever a query's results may have changed. */
  readonly snapshot: WritableObservable<SearchSnapshot>;
  private engine: SearchEngine | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private sliceCount = 0;
  private isIndexRequested = false;

  constructor(private readonly library: LibraryService) {
    this.snapshot = createObservable(this.createSnapshot(false));
  }

  start(): Unsubscribe {
    const unsubscribe = this.library.customItems.subscribe(() => {
      if (this.isIndexRequested) this.resumeIndexing();
    });
    return () => {
      unsubscribe();
      clearTimeout(this.timer);
    };
  }

  /** Nothing is indexed until this is called, since most launches never search. */
  requestIndex(): void {
    if (this.isIndexRequested) return;
    this.isIndexRequested = true;
    this.resumeIndexing();
  }

  private getEngine(): SearchEngine {
    return (this.engine ??= new SearchEngine(this.library.book));
  }

  private createSnapshot(isComplete: boolean): SearchSnapshot {
    return { isComplete, findResults: (query) => this.getEngine().search(query) };
  }

  private resumeIndexing(): void {
    this.getEngine().setCustomItems([...this.library.customItems.get().values()]);
    this.snapshot.set(this.createSnapshot(false));
    this.scheduleSlice();
  }

  private scheduleSlice(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.indexSlice(), 0);
  }

  private indexSlice(): void {
    const engine = this.getEngine();
    const deadline = performance.now() + SLICE_MS;
    while (engine.indexNext()) {
      if (performance.now() < deadline) continue;
      this.sliceCount += 1;
      if (this.sliceCount % SLICES_PER_SNAPSHOT === 0) {
        this.snapshot.set(this.createSnapshot(false));
      }
      this.scheduleSlice();
      return;
    }
    // Loads and compiles the query and snippet code ahead of the first keystroke.
    WARM_UP_QUERIES.flatMap((query) => engine.search(query).slice(0, 5)).forEach(createSnippet);
    this.snapshot.set(this.createSnapshot(true));
  }
}
