import { startTransition, useEffect, useState } from 'react';

import type { SearchResult } from '@/domain/search/search-result';

/** The rows that fit above the keyboard. */
const URGENT_ROW_COUNT = 5;
/** Longer than the usual interval between two keystrokes. */
const DEBOUNCE_MS = 400;

export function getRowKey({ chapterId, itemId }: SearchResult): string {
  return chapterId === null ? `custom-result-${itemId}` : `chapter-${chapterId}`;
}

/** Returns the first results with each keystroke, and all of them once typing pauses. */
export function useResultRows(results: readonly SearchResult[]): readonly SearchResult[] {
  const [settledResults, setSettledResults] = useState<readonly SearchResult[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettledResults(results)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [results]);
  if (settledResults === results) return results;

  // Earlier rows that still match stay as they are, so that the list does not flicker.
  const remainingKeys = new Set(results.slice(URGENT_ROW_COUNT).map(getRowKey));
  const retainedRows = settledResults.filter((result) => remainingKeys.has(getRowKey(result)));
  return [...results.slice(0, URGENT_ROW_COUNT), ...retainedRows];
}
