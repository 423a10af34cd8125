import { useCallback } from 'react';

import { useEffectWhileFocused } from '@/ui/use-effect-while-focused';

import { useServices } from './services-context';

/** Follows focus instead of mounting, since a screen stays mounted below the next one. */
export function useScreenAwake(): void {
  const { device } = useServices();
  useEffectWhileFocused(useCallback(() => device.keepScreenAwake(), [device]));
}
