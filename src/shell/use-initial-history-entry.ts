import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { runAfterPaint } from '@/ui/run-after-paint';

/**
 * expo-router stores the browser's first history entry without route keys, so going back to it
 * would remount the screen and lose its query and scroll offset. Any state change rewrites it.
 */
export function useInitialHistoryEntry(): void {
  useEffect(() => {
    if (Platform.OS === 'web') return runAfterPaint(() => router.setParams({}));
  }, []);
}
