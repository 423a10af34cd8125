import { useLingui } from '@lingui/react/macro';

import type { Item } from '@/domain/book/item';

import { DAILY_SET_NAMES } from './names';
import { useServices } from './services-context';
import { useLocalization } from './use-localization';

/** Where `item` belongs. Its only occasion is named, to tell morning and evening wordings apart. */
export function useItemOrigin({ chapterId, occasions }: Item): string {
  const { t, i18n } = useLingui();
  const { getChapterTitle } = useLocalization();
  const chapter = useServices().library.getChapter(chapterId);
  const onlyOccasion = occasions.length === 1 ? occasions[0] : undefined;
  if (onlyOccasion) return i18n._(DAILY_SET_NAMES[onlyOccasion]);
  return chapter ? getChapterTitle(chapter) : t`My supplications`;
}
