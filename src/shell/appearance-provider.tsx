import { I18nProvider } from '@lingui/react';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import type { Device } from '@/domain/ports/device';
import type { Settings } from '@/domain/settings/settings';
import { APP_NAME } from '@/features/common/names';
import { DirectionRoot } from '@/ui/direction-root';
import { createTheme, ThemeContext } from '@/ui/theme';

import { createI18n } from './create-i18n';

// Window width divided by text scale, below which rows stack their parts.
const MIN_SCALED_ROW_WIDTH = 260;

interface AppearanceProviderProps extends Pick<Settings, 'language' | 'theme'> {
  readonly device: Device;
  readonly children: ReactNode;
}

/** Applies the language, direction and colours, then reveals the app. */
export function AppearanceProvider({
  language,
  theme: preference,
  device,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = width / fontScale < MIN_SCALED_ROW_WIDTH;
  const theme = useMemo(
    () => createTheme(scheme, language, hasLargeText),
    [scheme, language, hasLargeText],
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  const backgroundColor = theme.colors.paper;

  useLayoutEffect(() => {
    device.setWindowAppearance({
      title: i18n._(APP_NAME),
      language,
      theme: preference,
      scheme,
      backgroundColor,
    });
  }, [device, i18n, language, preference, scheme, backgroundColor]);
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <I18nProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor }}>
          <DirectionRoot>{children}</DirectionRoot>
        </View>
      </ThemeContext>
    </I18nProvider>
  );
}
