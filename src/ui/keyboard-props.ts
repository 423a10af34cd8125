import type { PressableProps } from 'react-native';

import type { TouchableProps } from './touchable';

/** On a phone, the system moves keyboard focus and presses the focused control. */
export const getKeyboardProps: (props: TouchableProps) => PressableProps | null = () => null;
