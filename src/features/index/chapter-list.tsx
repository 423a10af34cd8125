import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';

import type { Chapter } from '@/domain/book/book';
import { ChapterRow } from '@/features/common/chapter-row';
import { useLocalization } from '@/features/common/use-localization';
import { useIncrementalCount } from '@/ui/use-incremental-count';

/** About one screenful. */
const INITIAL_ROW_COUNT = 9;
const BATCH_SIZE = 25;

const ChapterLink = memo(function ChapterLink({
  chapter,
}: {
  readonly chapter: Chapter;
}): ReactElement {
  const { getChapterTitle } = useLocalization();
  return (
    <ChapterRow
      chapter={chapter}
      title={getChapterTitle(chapter)}
      onPress={() => router.navigate(`/chapter/${chapter.id}`)}
      testID={`chapter-${chapter.id}`}
    />
  );
});

/** Mounts one batch of rows per frame, so that neither the first paint nor a tap waits for all. */
export function ChapterList({ chapters }: { readonly chapters: readonly Chapter[] }): ReactNode {
  const rowCount = useIncrementalCount(chapters.length, INITIAL_ROW_COUNT, BATCH_SIZE);
  return chapters
    .slice(0, rowCount)
    .map((chapter) => <ChapterLink key={chapter.id} chapter={chapter} />);
}
