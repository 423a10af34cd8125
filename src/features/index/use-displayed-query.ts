import { useDeferredValue } from 'react';

/**
 * Returns the query that the list shows. It lags only when the table of contents and the results
 * replace each other, so that the typed letter is painted ahead of that larger update.
 */
export function useDisplayedQuery(query: string): string {
  const deferredQuery = useDeferredValue(query);
  return query === '' || deferredQuery === '' ? deferredQuery : query;
}
