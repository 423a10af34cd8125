// Stands in for React Native's Modal, whose preset mock never calls iOS's `onDismiss`.
import { useEffect, useEffectEvent } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

export default function Modal({ visible = true, onDismiss, ...props }: ModalProps) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (visible || Platform.OS !== 'ios') return;
    const timer = setTimeout(() => reportDismissal(), 0);
    return () => clearTimeout(timer);
  }, [visible]);
  return visible ? <View {...props} testID="modal" /> : null;
}
