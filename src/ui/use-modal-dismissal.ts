import { useState } from 'react';
import { type ModalProps, Platform } from 'react-native';

/** Closes a modal, and calls `onClosed` once another can safely be presented or dismissed. */
export type CloseModal = (onClosed: () => void) => void;

interface ModalDismissal {
  readonly closeModal: CloseModal;
  readonly modalProps: Pick<ModalProps, 'visible' | 'onDismiss'>;
}

/**
 * iOS runs one modal transition at a time. A modal that is unmounted together with the one above it
 * stays on screen and blocks all input, so there the modal is hidden first, and `onDismiss` awaited.
 */
export function useModalDismissal(onClose: () => void): ModalDismissal {
  const [pendingClose, setPendingClose] = useState<{ onClosed: () => void } | null>(null);
  const finishClose = (onClosed: () => void): void => {
    setPendingClose(null);
    onClose();
    onClosed();
  };
  return {
    closeModal: Platform.OS === 'ios' ? (onClosed) => setPendingClose({ onClosed }) : finishClose,
    modalProps: {
      visible: pendingClose === null,
      onDismiss: () => pendingClose && finishClose(pendingClose.onClosed),
    },
  };
}
