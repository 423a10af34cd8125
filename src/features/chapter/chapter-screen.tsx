import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import type { Chapter } from '@/domain/book/book';
import type { Item } from '@/domain/book/item';
import { OccasionSwitch } from '@/features/common/occasion-switch';
import { ReadingScreen } from '@/features/common/reading-screen';
import { RedirectToIndex } from '@/features/common/redirect-to-index';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useOccasion } from '@/features/common/use-occasion';
import { useIsShortLandscape } from '@/ui/use-is-short-landscape';

import { CardList } from './card-list';
import { PinButton } from './pin-button';
import { ReciteBar } from './recite-bar';

interface ChapterContentProps {
  readonly chapter: Chapter;
  readonly targetItem: Item | undefined;
}

function ChapterContent({ chapter, targetItem }: ChapterContentProps): ReactElement {
  const { practice } = useServices();
  const { getChapterTitle } = useLocalization();
  const { occasion, occasions } = useOccasion(chapter.id, targetItem);
  const view = useMemo(() => ({ chapterId: chapter.id, occasion }), [chapter, occasion]);
  const recitation = useMemo(() => practice.getChapterRecitation(view), [practice, view]);
  const isShortLandscape = useIsShortLandscape();
  const actions = (
    <>
      {isShortLandscape && <ReciteBar view={view} recitation={recitation} isInline />}
      <PinButton chapterId={chapter.id} />
    </>
  );
  return (
    <ReadingScreen title={getChapterTitle(chapter)} actions={actions}>
      <OccasionSwitch occasions={occasions} occasion={occasion} />
      <CardList
        key={`${recitation.key}/${targetItem?.id}`}
        steps={recitation.steps}
        targetItem={targetItem}
      />
      {!isShortLandscape && <ReciteBar view={view} recitation={recitation} />}
    </ReadingScreen>
  );
}

export function ChapterScreen(): ReactElement {
  const { library } = useServices();
  const params = useLocalSearchParams();
  const chapter = library.getChapter(Number(params.id));
  const targetItem = library.getItem(Number(params.item));
  if (!chapter || (params.item !== undefined && !targetItem)) return <RedirectToIndex />;
  return (
    <ChapterContent
      chapter={chapter}
      targetItem={targetItem?.chapterId === chapter.id ? targetItem : undefined}
    />
  );
}
