import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';

import { useTapHandlers } from './use-tap-handlers';

interface TapAreaProps extends ViewProps {
  readonly onPress: () => void;
}

/** Content that can be tapped as a shortcut to a button nearby. It is no button of its own. */
export function TapArea({ onPress, ...props }: TapAreaProps): ReactElement {
  const tapHandlers = useTapHandlers(onPress);
  return <Pressable accessible={false} {...props} {...tapHandlers} />;
}
