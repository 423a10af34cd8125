import { useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { DirectionRoot } from './direction-root';
import { useTheme } from './theme';

interface OverlayProps {
  /** The dialog's accessible name. */
  readonly label: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A modal window over a scrim. It holds focus, closes on Escape or Back, and returns focus. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  // A link, a notification or the browser's Back button can leave the screen underneath.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      aria-label={label}
    >
      <DirectionRoot>
        {/* Not a Pressable, which would take the dialog's initial focus. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </DirectionRoot>
    </Modal>
  );
}
