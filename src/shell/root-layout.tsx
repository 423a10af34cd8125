import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNotificationTaps } from '@/features/reminders/use-notification-taps';
import { useSyncFailureToast } from '@/features/reminders/use-sync-failure-toast';
import { useTheme } from '@/ui/theme';
import { hideToast } from '@/ui/toast';
import { ToastHost } from '@/ui/toast-host';
import { useReducedMotion } from '@/ui/use-reduced-motion';

import { renderScreenInBoundary } from './error-boundary';
import { useInitialHistoryEntry } from './use-initial-history-entry';

// Clears both the tab bar and a screen's bottom bar.
const TOAST_OFFSET = 76;
// In a browser, a card would discard the layout of the screen below, and Back would have to redo it.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

/**
 * Puts the tabs below a screen that a link opened, so that the system's Back leads to the Index.
 * A browser's Back follows its own history, so there the hidden Index would only delay the start.
 */
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

export function RootLayout(): ReactElement {
  const { colors, scheme, isRtl } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useInitialHistoryEntry();
  useNotificationTaps();
  useSyncFailureToast();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.paper, card: colors.paper },
    }),
    [colors, scheme],
  );
  return (
    <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>
      <ThemeProvider value={navigationTheme}>
        <Stack
          screenOptions={{
            headerShown: false,
            presentation: PRESENTATION,
            animation: isMotionReduced ? 'none' : 'default',
          }}
          screenLayout={renderScreenInBoundary}
          screenListeners={{ blur: hideToast }}
        />
      </ThemeProvider>
      <ToastHost bottomOffset={insets.bottom + TOAST_OFFSET} />
    </LocaleProvider>
  );
}
