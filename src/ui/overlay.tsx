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
  useState,
} from 'react';
import { Modal, Platform } from 'react-native';

import { Backdrop } from './backdrop';
import { DirectionRoot } from './direction-root';
import { useTheme } from './theme';
import { useCloseOnBack } from './use-close-on-back';
import { type CloseModal, useModalDismissal } from './use-modal-dismissal';

/** The ref through which an Overlay closes the one nested in it. Null outside any Overlay. */
const NestedCloseRefContext = createContext<Ref<CloseModal>>(null);
const SetCoveredContext = createContext<(isCovered: boolean) => void>(() => {});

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
  useCloseOnBack();

  // A link, a notification or the browser's Back button can leave the screen underneath.
  useEffect(() => {
    if (parentRef) return;
    return navigation.addListener('blur', () => {
      if (nestedCloseRef.current) nestedCloseRef.current(onClose);
      else onClose();
    });
  }, [navigation, onClose, parentRef]);

  // react-native-web takes the dialog role from a covered modal, but leaves it exposed.
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetCoveredContext);
  useEffect(() => {
    setParentCovered(true);
    return () => setParentCovered(false);
  }, [setParentCovered]);

  return (
    <Modal
      {...modalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      aria-label={label}
      aria-hidden={isCovered && Platform.OS === 'web'}
    >
      <DirectionRoot>
        <Backdrop backgroundColor={colors.scrim} onPress={onClose} />
        <NestedCloseRefContext value={nestedCloseRef}>
          <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
        </NestedCloseRefContext>
      </DirectionRoot>
    </Modal>
  );
}
