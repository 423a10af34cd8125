import { useMemo } from 'react';

import { type Chapter, getChapterTitle } from '@/domain/book/book';
import type { Language } from '@/domain/language';
import { localizeDigits } from '@/domain/text/digits';
import { useTheme } from '@/ui/theme';

export interface Localization {
  readonly language: Language;
  readonly formatNumber: (value: number | string) => string;
  readonly getChapterTitle: (chapter: Chapter) => string;
}

export function useLocalization(): Localization {
  const { language } = useTheme();
  return useMemo(
    () => ({
      language,
      formatNumber: (value) => localizeDigits(value, language),
      getChapterTitle: (chapter) => getChapterTitle(chapter, language),
    }),
    [language],
  );
}
