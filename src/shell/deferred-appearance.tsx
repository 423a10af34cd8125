import { useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode, useDeferredValue } from 'react';

import { useTheme } from '@/ui/theme';

/** Lets a change of theme or language reach a hidden screen after it has reached the visible one. */
export function DeferredAppearance({ children }: { readonly children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const theme = useTheme();
  const isThemeChanging = useDeferredValue(theme) !== theme;
  // A nested provider would not do: React still calls every consumer below it.
  return (
    <Activity mode={isThemeChanging && !isFocused ? 'hidden' : 'visible'}>{children}</Activity>
  );
}
