import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { PAGE_MARGIN, SPACE } from './tokens';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  readonly title: string;
  readonly description?: string;
  readonly icon?: Glyph;
  /** Defaults to a chevron. Pass null for a row that acts in place. */
  readonly accessory?: ReactNode;
}

const CHEVRON = <Icon icon="ChevronRight" size={18} isDirectional />;

/** A full-width list row, with the page margin as its own padding. */
export function Row({
  title,
  description,
  icon,
  accessory = CHEVRON,
  style,
  ...props
}: RowProps): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {icon && !hasLargeText && <Icon icon={icon} />}
      <View style={styles.texts}>
        <Text>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
