import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import type { Chapter } from '@/domain/book/book';
import { getBookSetId } from '@/domain/practice/daily-set';
import { getCurrentPrayer } from '@/domain/practice/preselection';
import { DAILY_SET_NAMES } from '@/features/common/names';
import { OccasionSwitch } from '@/features/common/occasion-switch';
import { RedirectToIndex } from '@/features/common/redirect-to-index';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useObservable, useSelector } from '@/features/common/use-observable';
import { useOccasion } from '@/features/common/use-occasion';

import { RecitationFrame } from './recitation-frame';

function ChapterRecitation({ chapter }: { readonly chapter: Chapter }): ReactElement {
  const { i18n } = useLingui();
  const { practice } = useServices();
  const { getChapterTitle } = useLocalization();
  const { occasion, occasions } = useOccasion(chapter.id);
  const view = useMemo(() => ({ chapterId: chapter.id, occasion }), [chapter, occasion]);
  const recitation = useMemo(() => practice.getChapterRecitation(view), [practice, view]);
  const setId = getBookSetId(view);
  return (
    <RecitationFrame
      title={setId ? i18n._(DAILY_SET_NAMES[setId]) : getChapterTitle(chapter)}
      recitation={recitation}
      // A selection remounts the switch, which would end a move with the arrow keys.
      header={<OccasionSwitch occasions={occasions} occasion={occasion} selectsOnFocus={false} />}
    />
  );
}

function FavouritesRecitation(): ReactElement {
  const { t } = useLingui();
  const { practice, favourites } = useServices();
  const items = useObservable(favourites.items);
  const recitation = useMemo(() => practice.getFavouritesRecitation(items), [practice, items]);
  if (items.length === 0) return <RedirectToIndex />;
  return <RecitationFrame title={t`Favourites`} recitation={recitation} />;
}

function PersonalRecitation(): ReactElement {
  const { i18n } = useLingui();
  const { practice, personalSet } = useServices();
  const items = useObservable(personalSet.items);
  const recitation = useMemo(() => practice.getPersonalRecitation(items), [practice, items]);
  if (items.length === 0) return <Redirect href="/my-set" />;
  return <RecitationFrame title={i18n._(DAILY_SET_NAMES.personal)} recitation={recitation} />;
}

export function RecitationScreen(): ReactElement {
  const { library, time } = useServices();
  const currentPrayer = useSelector(time.moment, getCurrentPrayer);
  const { id } = useLocalSearchParams();
  // The favourites have no occasion switch, so the key preselects their occasions again.
  if (id === 'favourites') return <FavouritesRecitation key={currentPrayer} />;
  if (id === 'my-set') return <PersonalRecitation />;
  const chapter = library.getChapter(Number(id));
  return chapter ? <ChapterRecitation chapter={chapter} /> : <RedirectToIndex />;
}
