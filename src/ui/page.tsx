import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { COLUMN_STYLE, SPACE } from './tokens';

// In an RTL layout, iOS ignores the centring of a content container, and scrollTo then shifts it.
export const SCROLL_VIEW_STYLE = Platform.select({ ios: COLUMN_STYLE });

interface PageProps extends ScrollViewProps {
  readonly ref?: Ref<ScrollView>;
}

/** The scrolling, centred column of a screen. It has no horizontal padding. */
export function Page({ style, contentContainerStyle, ...props }: PageProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      style={[SCROLL_VIEW_STYLE, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, paddingBottom: SPACE.xl },
});
