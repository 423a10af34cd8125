import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from './theme';

interface DirectionRootProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Sets the layout direction without I18nManager's restart. Each native window needs its own. */
export function DirectionRoot({ style, children }: DirectionRootProps): ReactElement {
  const direction = useTheme().isRtl ? 'rtl' : 'ltr';
  return (
    <View dir={direction} style={[{ flex: 1 }, Platform.OS !== 'web' && { direction }, style]}>
      {children}
    </View>
  );
}
