import { useEffect, useMemo } from 'react';

import type { SearchResult } from '@/domain/search/search-result';

import { useServices } from './services-context';
import { useObservable } from './use-observable';

interface Search {
  readonly results: readonly SearchResult[];
  /** False while indexing, when "No results" would be premature. */
  readonly isComplete: boolean;
}

/** Searches the book and the custom items, again whenever the index changes. */
export function useSearch(query: string): Search {
  const { search } = useServices();
  const { findResults, isComplete } = useObservable(search.snapshot);
  useEffect(() => search.requestIndex(), [search]);
  const results = useMemo(() => findResults(query), [findResults, query]);
  return { results, isComplete };
}
