import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/features/common/navigation';

/** Guards the exits that `usePreventRemove` misses: closing, reloading and the browser's Back. */
export function useBrowserExitGuard(isEnabled: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };

    const redirectTraversal = (event: NavigateEvent): void => {
      if (!isFocused || event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      navigateBack();
    };

    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    // Older browsers lack the Navigation API.
    window.navigation?.addEventListener('navigate', redirectTraversal, options);
    return () => controller.abort();
  }, [isEnabled, isFocused]);
}
