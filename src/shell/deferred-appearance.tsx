import { LinguiContext } from '@lingui/react';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, use, useDeferredValue } from 'react';

import { ThemeContext, useTheme } from '@/ui/theme';

/** Lets a change of theme or language reach a hidden screen after it has reached the visible one. */
export function DeferredAppearance({ children }: { readonly children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const theme = useTheme();
  const lingui = use(LinguiContext);
  const deferredTheme = useDeferredValue(theme);
  const deferredLingui = useDeferredValue(lingui);
  return (
    <LinguiContext value={isFocused ? lingui : deferredLingui}>
      <ThemeContext value={isFocused ? theme : deferredTheme}>{children}</ThemeContext>
    </LinguiContext>
  );
}
