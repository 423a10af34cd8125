import type { Book } from '@/domain/book/book';

import type { ReaderData } from './backup';

export interface ResolvedData {
  readonly data: ReaderData;
  /** The number of distinct items and chapters whose references were removed. */
  readonly unknownCount: number;
}

/** Removes references to whatever neither `book` nor `data.customItems` has. */
export function removeUnknownReferences(data: ReaderData, book: Book): ResolvedData {
  const itemIds = new Set([...book.items, ...data.customItems].map(({ id }) => id));
  const chapterIds = new Set(book.chapters.map(({ id }) => id));
  const hasKnownItem = ({ itemId }: { itemId: number | null }): boolean =>
    itemId === null || itemIds.has(itemId);
  const hasKnownChapter = ({ chapterId }: { chapterId: number | null }): boolean =>
    chapterId === null || chapterIds.has(chapterId);

  const { favourites, personalSet, counterSessions, recitationPositions } = data;
  const unknownItemIds = [...favourites, ...personalSet, ...counterSessions, ...recitationPositions]
    .filter((row) => !hasKnownItem(row))
    .map(({ itemId }) => itemId);
  const unknownChapterIds = [...data.pinnedChapters, ...data.reminders]
    .filter((row) => !hasKnownChapter(row))
    .map(({ chapterId }) => chapterId);

  return {
    unknownCount: new Set(unknownItemIds).size + new Set(unknownChapterIds).size,
    data: {
      ...data,
      favourites: favourites.filter(hasKnownItem),
      personalSet: personalSet.filter(hasKnownItem),
      counterSessions: counterSessions.filter(hasKnownItem),
      recitationPositions: recitationPositions.filter(hasKnownItem),
      pinnedChapters: data.pinnedChapters.filter(hasKnownChapter),
      reminders: data.reminders.map((reminder) =>
        hasKnownChapter(reminder) ? reminder : { ...reminder, chapterId: null },
      ),
    },
  };
}
