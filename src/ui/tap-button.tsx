import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TapButtonProps } from './tap-button-props';
import { Touchable } from './touchable';
import { useTapHandlers } from './use-tap-handlers';

/** A transparent button that covers its parent, and on which every finger counts. */
export function TapButton({ label, hint, onPress, testID }: TapButtonProps): ReactElement {
  return (
    <Touchable
      {...useTapHandlers(onPress)}
      aria-label={label}
      accessibilityHint={hint}
      pressEffect="overlay"
      style={StyleSheet.absoluteFill}
      testID={testID}
    />
  );
}
