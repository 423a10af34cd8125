import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@/domain/book/book';
import {
  AFTER_PRAYER_CHAPTER_ID,
  MORNING_EVENING_CHAPTER_ID,
  SLEEP_CHAPTER_ID,
  WAKING_CHAPTER_ID,
} from '@/domain/practice/daily-set';
import type { ReminderLink } from '@/domain/reminders/reminder-link';
import { ChapterRow } from '@/features/common/chapter-row';
import { SearchResultRow } from '@/features/common/search-result-row';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useSearch } from '@/features/common/use-search';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { Section } from '@/ui/section';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { useReminderText } from './use-reminder-text';

const MAX_RESULT_COUNT = 20;
const DAILY_CHAPTER_IDS = [
  WAKING_CHAPTER_ID,
  AFTER_PRAYER_CHAPTER_ID,
  MORNING_EVENING_CHAPTER_ID,
  SLEEP_CHAPTER_ID,
];
const OTHER_LINKS = [
  { icon: 'CircleOff', link: { chapterId: null, opensPersonalSet: false } },
  { icon: 'ListChecks', link: { chapterId: null, opensPersonalSet: true } },
] as const;

interface LinkPickerProps {
  readonly onSelect: (link: ReminderLink) => void;
}

export function LinkPicker({ onSelect }: LinkPickerProps): ReactElement {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <View style={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.sm }}>
        <SearchField label={t`Search the chapters`} value={query} onChangeText={setQuery} />
      </View>
      {deferredQuery.trim() === '' ? (
        <AllLinks onSelect={onSelect} />
      ) : (
        <MatchingChapters query={deferredQuery} onSelect={onSelect} />
      )}
    </>
  );
}

function AllLinks({ onSelect }: LinkPickerProps): ReactElement {
  const { t } = useLingui();
  const { chapters } = useServices().library.book;
  const { getChapterTitle } = useLocalization();
  const { formatLink } = useReminderText();
  // The long list renders in the background, so that the sheet opens at once.
  const showsAllChapters = useDeferredValue(true, false);
  const renderChapter = (chapter: Chapter): ReactElement => (
    <ChapterRow
      key={chapter.id}
      chapter={chapter}
      title={getChapterTitle(chapter)}
      onPress={() => onSelect({ chapterId: chapter.id, opensPersonalSet: false })}
      testID={`link-chapter-${chapter.id}`}
    />
  );
  return (
    <>
      {OTHER_LINKS.map(({ icon, link }, index) => (
        <Row
          key={index}
          icon={icon}
          title={formatLink(link)}
          accessory={null}
          onPress={() => onSelect(link)}
        />
      ))}
      <Section title={t`Daily chapters`}>
        {chapters.filter(({ id }) => DAILY_CHAPTER_IDS.includes(id)).map(renderChapter)}
      </Section>
      <Section title={t`Other chapters`}>
        {showsAllChapters &&
          chapters.filter(({ id }) => !DAILY_CHAPTER_IDS.includes(id)).map(renderChapter)}
      </Section>
    </>
  );
}

function MatchingChapters({
  query,
  onSelect,
}: LinkPickerProps & { readonly query: string }): ReactElement {
  const { t } = useLingui();
  const { results, isComplete } = useSearch(query);
  const chapterResults = results.filter(({ chapterId }) => chapterId !== null);
  if (chapterResults.length === 0 && isComplete) {
    return <EmptyState icon="SearchX" title={t`No results`} message={t`Try another word.`} />;
  }
  return (
    <>
      {chapterResults.slice(0, MAX_RESULT_COUNT).map((result) => (
        <SearchResultRow
          key={result.chapterId}
          result={result}
          onSelect={({ chapterId }) => onSelect({ chapterId, opensPersonalSet: false })}
          testID={`link-chapter-${result.chapterId}`}
        />
      ))}
    </>
  );
}
