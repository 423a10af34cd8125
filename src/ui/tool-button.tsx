import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconProps } from './icon';
import { memoizeControl } from './memoize-control';
import { Text } from './text';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

interface ToolButtonProps
  extends Pick<IconProps, 'icon' | 'isDirectional'>, Omit<TouchableProps, 'children'> {
  readonly label: string;
}

/** An icon above its label. A row of them shares the width equally. */
export const ToolButton = memoizeControl(function ToolButton({
  label,
  icon,
  isDirectional,
  ...props
}: ToolButtonProps): ReactElement {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon icon={icon} size={20} isDirectional={isDirectional} />
      <Text
        variant="caption"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 56,
    alignItems: 'center',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  label: { alignSelf: 'stretch' },
});
