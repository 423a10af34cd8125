import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone has no document title, and its native stack moves the screen reader's focus. */
export const useScreenFocus: (documentTitle: string) => Ref<View> = () => null;
