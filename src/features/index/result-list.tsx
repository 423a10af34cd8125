import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, Keyboard, Platform } from 'react-native';

import type { SearchResult } from '@/domain/search/search-result';
import { SearchResultRow } from '@/features/common/search-result-row';
import { COLUMN_STYLE } from '@/ui/tokens';

/** The rows that fit above the keyboard. */
const URGENT_ROW_COUNT = 5;
const NO_RESULTS: readonly SearchResult[] = [];

function getRowKey({ chapterId, itemId }: SearchResult): string {
  return chapterId === null ? `custom-result-${itemId}` : `chapter-${chapterId}`;
}

function getResultPath({ chapterId, itemId, occasion }: SearchResult): string {
  if (chapterId === null) return `/my-supplications/${itemId}`;
  if (itemId !== null) return `/chapter/${chapterId}?item=${itemId}`;
  return occasion ? `/chapter/${chapterId}?occasion=${occasion}` : `/chapter/${chapterId}`;
}

function openResult(result: SearchResult): void {
  Keyboard.dismiss();
  router.navigate(getResultPath(result));
}

function renderRow({ item }: { readonly item: SearchResult }): ReactElement {
  return <SearchResultRow result={item} onSelect={openResult} testID={getRowKey(item)} />;
}

/** Updates the first rows with the keystroke, and the others in a render that typing interrupts. */
function useDeferredRows(results: readonly SearchResult[]): readonly SearchResult[] {
  const deferredResults = useDeferredValue(results, NO_RESULTS);
  if (deferredResults === results) return results;
  const urgentRows = results.slice(0, URGENT_ROW_COUNT);
  const otherKeys = new Set(results.slice(URGENT_ROW_COUNT).map(getRowKey));
  return [...urgentRows, ...deferredResults.filter((result) => otherKeys.has(getRowKey(result)))];
}

interface ResultListProps {
  readonly query: string;
  readonly results: readonly SearchResult[];
}

export function ResultList({ query, results }: ResultListProps): ReactElement {
  const listRef = useRef<FlatList<SearchResult>>(null);
  const rows = useDeferredRows(results);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      windowSize={3}
      maxToRenderPerBatch={URGENT_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      // react-native-web would blur the field on any scroll, including the one above.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={COLUMN_STYLE}
    />
  );
}
