import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createDomElement } from './create-dom-element';
import { getKeyboardProps } from './keyboard-props';
import { useTheme } from './theme';
import type { TouchableProps } from './touchable-props';

/**
 * The browser tracks the pressed state, where Pressable would render again on each press and focus.
 * The base and pressed styles are in public/index.html.
 */
export function Touchable(props: TouchableProps): ReactElement {
  const { pressEffect = 'wash', disabled, selectsOnFocus, style, onPress, ...viewProps } = props;
  const domProps = {
    ...viewProps,
    ...getKeyboardProps(props),
    role: props.role ?? 'button',
    'aria-disabled': disabled,
    dataSet: { pressEffect: disabled ? 'none' : pressEffect },
    onClick: disabled ? undefined : () => onPress(),
    style: [style, disabled && styles.disabled],
  };
  return createDomElement('div', domProps, useTheme().isRtl);
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4, cursor: 'auto' } });
