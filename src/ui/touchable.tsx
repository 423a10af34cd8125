import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { getKeyboardProps } from './keyboard-props';
import { createStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  /**
   * `wash` tints the background, `fade` suits a control that has a fill of its own, and `overlay`
   * fades what lies under an empty control.
   */
  readonly pressEffect?: 'wash' | 'fade' | 'overlay' | 'none';
  /** Whether an arrow key selects the radio button or tab that it focuses. Defaults to true. */
  readonly selectsOnFocus?: boolean;
  readonly children?: ReactNode;
  readonly ref?: Ref<View>;
}

export function Touchable(props: TouchableProps): ReactElement {
  const { role = 'button', pressEffect = 'wash', style, onPress, ...pressableProps } = props;
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      {...getKeyboardProps(props)}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles[pressEffect],
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  wash: { backgroundColor: colors.wash },
  fade: { opacity: 0.8 },
  overlay: { backgroundColor: colors.paper, opacity: 0.2 },
  none: {},
  disabled: { opacity: 0.4 },
}));
