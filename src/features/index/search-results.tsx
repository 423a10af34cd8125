import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';

import { useSearch } from '@/features/common/use-search';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';

import { ResultList } from './result-list';
import { useResultAnnouncement } from './use-result-announcement';

interface SearchResultsProps {
  readonly query: string;
  readonly onClear: () => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  onClear,
}: SearchResultsProps): ReactElement {
  const { t } = useLingui();
  const { results, isComplete } = useSearch(query);
  useResultAnnouncement(isComplete ? results.length : null);
  if (results.length > 0) return <ResultList query={query} results={results} />;
  return (
    <Page>
      {isComplete ? (
        <EmptyState
          icon="SearchX"
          title={t`No results`}
          message={t`Try a situation, a feeling or a few words of the supplication.`}
        >
          <Button variant="secondary" label={t`Clear search`} onPress={onClear} />
        </EmptyState>
      ) : (
        <EmptyState icon="Search" message={t`Searching…`} />
      )}
    </Page>
  );
});
