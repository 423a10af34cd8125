import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement, useState } from 'react';

import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { useSearch } from '@/features/common/use-search';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { PageList } from '@/ui/page-list';
import { Section } from '@/ui/section';

import { PickerChapterRow } from './picker-chapter-row';
import { PickerItemRow } from './picker-item-row';
import { listItemRows, listMatchRows, type PickerRow, prependHeading } from './picker-rows';

interface PickerListProps {
  readonly query: string;
  readonly onChangeQuery: (query: string) => void;
}

/** The results for `query`. If it is empty: favourites, custom items, and then every chapter. */
export const PickerList = memo(function PickerList({
  query,
  onChangeQuery,
}: PickerListProps): ReactElement {
  const { t } = useLingui();
  const { library, favourites, customItems } = useServices();
  const favouriteItems = useObservable(favourites.items);
  const ownItems = useObservable(customItems.items);
  const { results, isComplete } = useSearch(query);
  const [expandedIds, setExpandedIds] = useState<readonly number[]>([]);

  const listBrowsingRows = (): PickerRow[] => {
    const chapters = library.book.chapters.map(({ id }) => ({ chapterId: id, itemId: null }));
    return [
      ...prependHeading(t`Favourites`, listItemRows('favourite', favouriteItems)),
      ...prependHeading(t`My supplications`, listItemRows('custom', ownItems)),
      ...prependHeading(t`Chapters of the book`, listMatchRows(library, chapters, expandedIds)),
    ];
  };

  const toggleChapter = (chapterId: number): void =>
    setExpandedIds((ids) =>
      ids.includes(chapterId) ? ids.filter((id) => id !== chapterId) : [...ids, chapterId],
    );

  const renderRow = (row: PickerRow): ReactElement => {
    if (row.kind === 'heading') return <Section title={row.title} />;
    if (row.kind === 'item') return <PickerItemRow item={row.item} />;
    const { chapter, isExpanded } = row;
    return (
      <PickerChapterRow
        chapter={chapter}
        isExpanded={isExpanded}
        onPress={() => toggleChapter(chapter.id)}
      />
    );
  };

  const emptyState = (
    <EmptyState icon="SearchX" title={t`No results`} message={t`Try another word.`}>
      <Button variant="secondary" label={t`Clear search`} onPress={() => onChangeQuery('')} />
    </EmptyState>
  );
  return (
    <PageList
      data={query === '' ? listBrowsingRows() : listMatchRows(library, results, expandedIds)}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={isComplete ? emptyState : null}
    />
  );
});
