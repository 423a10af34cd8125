import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';

import type { Topic } from '@/domain/book/book';
import { NowCard } from '@/features/common/now-card';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section';

import { ChapterList } from './chapter-list';
import { TopicFilter } from './topic-filter';

interface TableOfContentsProps {
  readonly topic: Topic | null;
  readonly onTopicChange: (topic: Topic | null) => void;
}

export const TableOfContents = memo(function TableOfContents({
  topic,
  onTopicChange,
}: TableOfContentsProps): ReactElement {
  const { t } = useLingui();
  const { library, pinnedChapters } = useServices();
  const pinned = useObservable(pinnedChapters.chapters);
  const chapters = library.book.chapters.filter(({ topics }) => !topic || topics.includes(topic));
  return (
    <Page>
      <NowCard />
      {pinned.length > 0 && (
        <Section title={t`Pinned`}>
          <ChapterList chapters={pinned} />
        </Section>
      )}
      <TopicFilter topic={topic} onChange={onTopicChange} />
      <ChapterList key={topic} chapters={chapters} />
    </Page>
  );
});
