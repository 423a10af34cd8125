import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './services-context';

/** Follows focus instead of mounting, since a screen stays mounted below the next one. */
export function useScreenAwake(): void {
  const { device } = useServices();
  useFocusEffect(useCallback(() => device.keepScreenAwake(), [device]));
}
