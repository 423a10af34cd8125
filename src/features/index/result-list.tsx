import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, Keyboard, Platform } from 'react-native';

import type { SearchResult } from '@/domain/search/search-result';
import { SearchResultRow } from '@/features/common/search-result-row';
import { SCROLL_VIEW_STYLE } from '@/ui/page';
import { COLUMN_STYLE } from '@/ui/tokens';

import { getRowKey, useResultRows } from './use-result-rows';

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

interface ResultListProps {
  readonly query: string;
  readonly results: readonly SearchResult[];
}

export function ResultList({ query, results }: ResultListProps): ReactElement {
  const listRef = useRef<FlatList<SearchResult>>(null);
  const rows = useResultRows(results);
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
      maxToRenderPerBatch={5}
      keyboardShouldPersistTaps="handled"
      // react-native-web would blur the field on any scroll, including the one above.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      style={SCROLL_VIEW_STYLE}
      contentContainerStyle={COLUMN_STYLE}
    />
  );
}
