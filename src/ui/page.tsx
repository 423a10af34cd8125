import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { COLUMN_STYLE, SPACE } from './tokens';

interface PageProps extends ScrollViewProps {
  readonly ref?: Ref<ScrollView>;
}

/** The scrolling, centred column of a screen. It has no horizontal padding. */
export function Page({ contentContainerStyle, ...props }: PageProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, paddingBottom: SPACE.xl },
});
