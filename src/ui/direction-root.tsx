import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, View } from 'react-native';

import { useTheme } from './theme';

/** Sets the layout direction without I18nManager's restart. Each native window needs its own. */
export function DirectionRoot({ children }: { readonly children: ReactNode }): ReactElement {
  const direction = useTheme().isRtl ? 'rtl' : 'ltr';
  // In a browser, each render of this view also renders every view below it.
  return useMemo(
    () => (
      <View dir={direction} style={[{ flex: 1 }, Platform.OS !== 'web' && { direction }]}>
        {children}
      </View>
    ),
    [direction, children],
  );
}
