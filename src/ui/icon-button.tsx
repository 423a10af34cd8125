import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconProps } from './icon';
import { MIN_TARGET_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable-props';

interface IconButtonProps extends IconProps, Omit<TouchableProps, 'children'> {
  readonly label: string;
}

export function IconButton({
  label,
  icon,
  tone,
  size,
  isFilled,
  isDirectional,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon icon={icon} tone={tone} size={size} isFilled={isFilled} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
