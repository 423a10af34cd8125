import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { PAGE_MARGIN, SPACE } from './tokens';

interface EmptyStateProps {
  readonly icon: Glyph;
  readonly title?: string;
  readonly message?: string;
  /** Buttons for what to do next. */
  readonly children?: ReactNode;
}

/** Also used for error states. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon icon={icon} tone="accent" size={36} />
      </View>
      {title !== undefined && (
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {message !== undefined && (
        <Text tone="muted" align="center">
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.xxl,
  },
  icon: { alignItems: 'center', marginBottom: SPACE.sm },
  actions: { gap: SPACE.md, marginTop: SPACE.lg },
});
