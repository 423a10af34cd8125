import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, type ScrollView, useWindowDimensions, View } from 'react-native';

import type { SearchResult } from '@/domain/search/search-result';
import { SearchResultRow } from '@/features/common/search-result-row';
import { useLocalization } from '@/features/common/use-localization';
import { Page } from '@/ui/page';

import { countRowsToFill, MIN_ROW_HEIGHT } from './row-estimates';

/** The top bar, the search field and the tab bar. */
const MIN_CHROME_HEIGHT = 160;
const STEP_HEIGHT = 800;

function getRowTestId({ chapterId, itemId }: SearchResult): string {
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

interface ResultListProps {
  readonly query: string;
  readonly results: readonly SearchResult[];
}

/**
 * Mounts rows only as far as the reader has scrolled. A FlatList would measure every row after
 * each keystroke, and fill the screen over several frames.
 */
export function ResultList({ query, results }: ResultListProps): ReactElement {
  const { language } = useLocalization();
  const pageRef = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const windowHeight = useWindowDimensions().height;
  // Measured, because an open keyboard halves it.
  const [viewportHeight, setViewportHeight] = useState(windowHeight - MIN_CHROME_HEIGHT);
  const [extraHeight, setExtraHeight] = useState(0);
  const rowCount = countRowsToFill(results, viewportHeight + extraHeight, language);

  useEffect(() => {
    if (isScrolled.current) pageRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  const handleScroll = (offset: number): void => {
    isScrolled.current = offset > 0;
    // Stays at least one step ahead of the scroll.
    setExtraHeight(offset > 0 ? (Math.ceil(offset / STEP_HEIGHT) + 1) * STEP_HEIGHT : 0);
  };

  return (
    <Page
      ref={pageRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      // react-native-web would blur the field on any scroll, including the one above.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    >
      {results.slice(0, rowCount).map((result) => {
        const testID = getRowTestId(result);
        return (
          <SearchResultRow key={testID} result={result} onSelect={openResult} testID={testID} />
        );
      })}
      <View style={{ height: (results.length - rowCount) * MIN_ROW_HEIGHT }} />
    </Page>
  );
}
