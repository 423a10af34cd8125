import { type Chapter, getChapterTitle } from '@/domain/book/book';
import { getItemReference, getItemText, type Item } from '@/domain/book/item';
import type { Settings } from '@/domain/settings/settings';

interface ShareOptions extends Pick<Settings, 'language' | 'showDiacritics'> {
  readonly includesMeaning: boolean;
}

/** The text, its source and its chapter's title, a line each. A custom item has its own title. */
export function formatShareText(
  item: Item,
  chapter: Chapter | undefined,
  { language, showDiacritics, includesMeaning }: ShareOptions,
): string {
  const lines = [
    getItemText(item, showDiacritics),
    includesMeaning && item.meaning,
    getItemReference(item, language),
    chapter ? getChapterTitle(chapter, language) : item.name?.[language],
  ];
  return lines.filter(Boolean).join('\n');
}
