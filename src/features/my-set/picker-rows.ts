import type { Chapter } from '@/domain/book/book';
import type { Item } from '@/domain/book/item';
import { isCountable } from '@/domain/practice/completion';
import type { SearchResult } from '@/domain/search/search-result';
import type { LibraryService } from '@/services/library-service';

export type PickerRow = { readonly key: string } & (
  | { readonly kind: 'heading'; readonly title: string }
  | { readonly kind: 'chapter'; readonly chapter: Chapter; readonly isExpanded: boolean }
  | { readonly kind: 'item'; readonly item: Item }
);

/** Omits guidance, which has nothing to recite. */
export function listItemRows(keyPrefix: string, items: readonly Item[]): PickerRow[] {
  return items
    .filter(isCountable)
    .map((item) => ({ key: `${keyPrefix}-${item.id}`, kind: 'item', item }));
}

/** Each chapter is followed by its matching item, or by all of its items when it is expanded. */
export function listMatchRows(
  library: LibraryService,
  matches: readonly Pick<SearchResult, 'chapterId' | 'itemId'>[],
  expandedChapterIds: readonly number[],
): PickerRow[] {
  return matches.flatMap(({ chapterId, itemId }): PickerRow[] => {
    const matchingItem = itemId === null ? undefined : library.getItem(itemId);
    const matchingRows = listItemRows('item', matchingItem ? [matchingItem] : []);
    const chapter = library.getChapter(chapterId);
    if (!chapter) return matchingRows;

    const allRows = listItemRows(
      'item',
      library.getChapterItems({ chapterId: chapter.id, occasion: null }),
    );
    if (allRows.length === 0) return [];
    const isExpanded = expandedChapterIds.includes(chapter.id);
    return [
      { key: `chapter-${chapter.id}`, kind: 'chapter', chapter, isExpanded },
      ...(isExpanded ? allRows : matchingRows),
    ];
  });
}

export function prependHeading(title: string, rows: readonly PickerRow[]): PickerRow[] {
  return rows.length === 0 ? [] : [{ key: title, kind: 'heading', title }, ...rows];
}
