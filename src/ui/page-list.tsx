import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { SCROLL_VIEW_STYLE } from './page';
import { COLUMN_STYLE, SPACE } from './tokens';

interface PageListProps<Row> extends FlatListProps<Row> {
  readonly ref?: Ref<FlatList<Row>>;
}

/** A Page whose rows are virtualized. Each row is keyed by its `key` or `id`. */
export function PageList<Row>(props: PageListProps<Row>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      {...props}
      style={[SCROLL_VIEW_STYLE, props.style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, paddingBottom: SPACE.xl },
});
