import type { ReactElement } from 'react';

import { type Glyph, Icon } from './icon';
import { Text, type Tone } from './text';
import { createStyles, useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly variant?: ButtonVariant;
  readonly icon?: Glyph;
}

const TONES: Record<ButtonVariant, Tone> = {
  primary: 'onAccentFill',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <Touchable
      {...props}
      pressEffect={variant === 'primary' ? 'fade' : 'wash'}
      style={[styles.button, styles[variant], style]}
    >
      {icon && !hasLargeText && <Icon icon={icon} tone={TONES[variant]} size={18} />}
      <Text variant="label" tone={TONES[variant]} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  plain: {},
  danger: { borderWidth: 1, borderColor: colors.danger },
}));
