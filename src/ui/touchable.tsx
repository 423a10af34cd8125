import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createStyles } from './theme';
import type { TouchableProps } from './touchable-props';

export function Touchable(props: TouchableProps): ReactElement {
  const { role = 'button', pressEffect = 'wash', style, onPress, ...pressableProps } = props;
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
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
  disabled: { opacity: 0.4 },
}));
