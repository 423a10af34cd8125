import type { KeyboardEvent, ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { createStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  /** `wash` tints the background; `fade` suits a control that has a fill of its own. */
  readonly pressEffect?: 'wash' | 'fade' | 'none';
  readonly children?: ReactNode;
  readonly ref?: Ref<View>;
}

export function Touchable({
  role = 'button',
  pressEffect = 'wash',
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  // react-native-web maps the space key to a press for the button role only.
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      onKeyDown={needsSpaceKey ? handleKeyDown : undefined}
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
  none: {},
  disabled: { opacity: 0.4 },
}));
