import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  readonly label: string;
  readonly isSelected: boolean;
  readonly role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  isSelected,
  role = 'checkbox',
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={isSelected}
      pressEffect="fade"
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="caption" tone={isSelected ? 'onAccentFill' : 'ink'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accent },
}));
