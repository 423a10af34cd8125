import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface BackdropProps {
  readonly backgroundColor?: string;
  readonly onPress: () => void;
}

/** The area behind a dialog. Not a Pressable, which would take the dialog's initial focus. */
export function Backdrop({ backgroundColor, onPress }: BackdropProps): ReactElement {
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
