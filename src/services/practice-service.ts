import type { Item } from '@/domain/book/item';
import type { Occasion } from '@/domain/book/occasion';
import { combineObservables, deriveObservable, type Observable } from '@/domain/observable';
import { createPersonalSet } from '@/domain/personal-set/personal-set';
import {
  type BookSetId,
  type ChapterView,
  getBookSetId,
  getChapterOccasions,
  getChapterView,
} from '@/domain/practice/daily-set';
import { findDueSet } from '@/domain/practice/due-set';
import { preselectOccasion, type SittingLookup } from '@/domain/practice/preselection';
import { createSteps, type Recitation, type Step } from '@/domain/practice/recitation';
import {
  isCountShared,
  type ItemSet,
  type PracticeState,
  resolveSitting,
  type Sitting,
} from '@/domain/practice/sitting';
import { counterSessionsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

import type { LibraryService } from './library-service';
import type { TimeService } from './time-service';

function getViewKey({ chapterId, occasion }: ChapterView): string {
  return occasion ? `${chapterId}_${occasion}` : String(chapterId);
}

/** Decides what there is to recite at this moment, and in which sitting each item is counted. */
export class PracticeService {
  readonly state: Observable<PracticeState>;
  private readonly setsByViewKey = new Map<string, ItemSet>();
  private readonly sittingsBySet = new WeakMap<ItemSet, Observable<Sitting>>();

  constructor(
    store: Store,
    private readonly library: LibraryService,
    time: TimeService,
  ) {
    const sources = combineObservables(store.observeTable(counterSessionsTable), time.moment);
    this.state = deriveObservable(sources, ([sessions, moment]) => ({ sessions, moment }));
  }

  getChapterSet(view: ChapterView): ItemSet {
    const set = this.setsByViewKey.get(getViewKey(view)) ?? {
      items: this.library.getChapterItems(view),
      occasion: view.occasion,
      dailySetId: getBookSetId(view),
    };
    this.setsByViewKey.set(getViewKey(view), set);
    return set;
  }

  getChapterRecitation(view: ChapterView): Recitation {
    return { key: getViewKey(view), steps: createSteps(this.getChapterSet(view)) };
  }

  getFavouritesRecitation(items: readonly Item[]): Recitation {
    const steps = items.map((item) =>
      this.getItemStep(item, this.preselectOccasion(item.chapterId, item)),
    );
    return { key: 'favourites', steps };
  }

  getPersonalRecitation(items: readonly Item[]): Recitation {
    return { key: 'personal', steps: createSteps(createPersonalSet(items)) };
  }

  getItemStep(item: Item, occasion: Occasion | null): Step {
    const { chapterId } = item;
    if (chapterId === null)
      return { item, set: { items: [item], occasion: null, dailySetId: null } };
    return { item, set: this.getChapterSet({ chapterId, occasion }) };
  }

  /** The sets that a tap on `step` counts towards: every occasion's, for a once-a-day item. */
  listAffectedSets({ item, set }: Step): ItemSet[] {
    const { chapterId } = item;
    if (chapterId === null || !isCountShared(item, set)) return [set];
    return getChapterOccasions(chapterId).map((occasion) =>
      this.getChapterSet({ chapterId, occasion }),
    );
  }

  /** The steps of one set share its sitting, which is therefore resolved once for each change. */
  observeCount({ item, set }: Step): Observable<number> {
    const sitting =
      this.sittingsBySet.get(set) ??
      deriveObservable(this.state, (state) => resolveSitting(set, state));
    this.sittingsBySet.set(set, sitting);
    return deriveObservable(sitting, ({ counts }) => counts.get(item.id) ?? 0);
  }

  /** When `item` is given, the result is an occasion on which it is said. */
  preselectOccasion(chapterId: number | null, item?: Item): Occasion | null {
    if (chapterId === null) return null;
    const state = this.state.get();
    const occasion = preselectOccasion(chapterId, this.createSittingLookup(state), state.moment);
    if (!item || !occasion || item.occasions.includes(occasion)) return occasion;
    return item.occasions[0] ?? occasion;
  }

  findDueSet(state: PracticeState): BookSetId {
    return findDueSet(this.createSittingLookup(state), state.moment);
  }

  private createSittingLookup(state: PracticeState): SittingLookup {
    return (setId) => resolveSitting(this.getChapterSet(getChapterView(setId)), state);
  }
}
