import { useNavigation } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Modal } from 'react-native';

import { Backdrop } from './backdrop';
import { DirectionRoot } from './direction-root';
import { useTheme } from './theme';
import { type CloseModal, useModalDismissal } from './use-modal-dismissal';

/** The ref through which an Overlay closes the one nested in it. Null outside any Overlay. */
const NestedCloseRefContext = createContext<Ref<CloseModal>>(null);

interface OverlayProps {
  /** The dialog's accessible name. */
  readonly label: string;
  readonly onClose: () => void;
  readonly closeRef?: Ref<CloseModal>;
  readonly children: ReactNode;
}

/** A modal window over a scrim. It holds focus, closes on Escape or Back, and returns focus. */
export function Overlay({ label, onClose, closeRef, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { closeModal, modalProps } = useModalDismissal(onClose);
  const parentRef = use(NestedCloseRefContext);
  const nestedCloseRef = useRef<CloseModal>(null);
  useImperativeHandle(closeRef, () => closeModal);
  useImperativeHandle(parentRef, () => closeModal);

  // A link, a notification or the browser's Back button can leave the screen underneath.
  useEffect(() => {
    if (parentRef) return;
    return navigation.addListener('blur', () => {
      if (nestedCloseRef.current) nestedCloseRef.current(onClose);
      else onClose();
    });
  }, [navigation, onClose, parentRef]);

  return (
    <Modal
      {...modalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      aria-label={label}
    >
      <DirectionRoot>
        <Backdrop backgroundColor={colors.scrim} onPress={onClose} />
        <NestedCloseRefContext value={nestedCloseRef}>{children}</NestedCloseRefContext>
      </DirectionRoot>
    </Modal>
  );
}
