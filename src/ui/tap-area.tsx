import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';

interface TapAreaProps extends ViewProps {
  readonly onPress: () => void;
}

/** Content that can be tapped as a shortcut to a button nearby. It is no button of its own. */
export function TapArea({ onPress, ...props }: TapAreaProps): ReactElement {
  return <Pressable accessible={false} {...props} onPress={() => onPress()} />;
}
