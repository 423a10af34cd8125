import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '@/domain/book/book';
import { runAfterPaint } from '@/ui/run-after-paint';
import { createStyles } from '@/ui/theme';

import { SearchResults } from './search-results';
import { TableOfContents } from './table-of-contents';

interface IndexListsProps {
  readonly query: string;
  readonly onClear: () => void;
}

/** The table of contents, or the results of `query`. */
export const IndexLists = memo(function IndexLists({
  query,
  onClear,
}: IndexListsProps): ReactElement {
  const styles = useStyles();
  const [topic, setTopic] = useState<Topic | null>(null);
  const hasQuery = query !== '';
  // Unmounting 132 rows is slow, so the first results cover them, and are painted before that.
  const [areResultsPainted, setAreResultsPainted] = useState(false);
  useEffect(() => runAfterPaint(() => setAreResultsPainted(hasQuery)), [hasQuery]);
  return (
    <>
      {!(hasQuery && areResultsPainted) && (
        <View aria-hidden={hasQuery} collapsable={false} style={styles.contents}>
          <TableOfContents topic={topic} onTopicChange={setTopic} />
        </View>
      )}
      {hasQuery && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <SearchResults query={query} onClear={onClear} />
        </View>
      )}
    </>
  );
});

const useStyles = createStyles((colors) => ({
  contents: { flex: 1 },
  cover: { backgroundColor: colors.paper },
}));
