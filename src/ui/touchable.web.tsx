import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getKeyboardProps } from './keyboard-props';
import type { TouchableProps } from './touchable-props';

/**
 * The browser tracks the pressed state, which public/index.html styles. Pressable would add a
 * responder and hover listeners to every control, and render it again on each press and focus.
 */
export function Touchable(props: TouchableProps): ReactElement {
  const { role = 'button', pressEffect = 'wash', disabled, style, onPress } = props;
  return (
    <View
      {...props}
      {...getKeyboardProps(props)}
      role={role}
      aria-disabled={disabled}
      dataSet={disabled ? undefined : { pressEffect }}
      onClick={disabled ? undefined : () => onPress()}
      style={disabled ? [style, styles.disabled] : style}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
