import { router } from 'expo-router';
import {
  memo,
  type ReactElement,
  type ReactNode,
  startTransition,
  useEffect,
  useState,
} from 'react';

import type { Chapter } from '@/domain/book/book';
import { ChapterRow } from '@/features/common/chapter-row';
import { useLocalization } from '@/features/common/use-localization';
import { runAfterPaint } from '@/ui/run-after-paint';

/** About one screenful. */
const BATCH_SIZE = 12;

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
  const [rowCount, setRowCount] = useState(BATCH_SIZE);
  useEffect(() => {
    if (rowCount >= chapters.length) return;
    return runAfterPaint(() => startTransition(() => setRowCount(rowCount + BATCH_SIZE)));
  }, [rowCount, chapters.length]);
  return chapters
    .slice(0, rowCount)
    .map((chapter) => <ChapterLink key={chapter.id} chapter={chapter} />);
}
