import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';

import { LANGUAGES } from '@/domain/language';
import type { Device } from '@/domain/ports/device';

import { subscribeToForeground } from './foreground';
import { keepScreenAwake } from './keep-awake';
import { getLanguageTags, uses24HourClock } from './system-locale';
import { setWindowAppearance } from './window-appearance';

export function createDevice(): Device {
  // The splash screen stays up until the reader's theme, fonts and direction are ready.
  preventAutoHideAsync().catch(console.error);
  let wakeLockCount = 0;
  return {
    getLanguage() {
      const supportedLanguages = getLanguageTags().flatMap((tag) =>
        LANGUAGES.filter((language) => language === tag.split('-')[0]),
      );
      return supportedLanguages[0] ?? 'en';
    },
    uses24HourClock,
    subscribeToForeground,
    keepScreenAwake: () => keepScreenAwake(`screen-${++wakeLockCount}`),
    setWindowAppearance,
    hideSplashScreen: hide,
    openUrl: (url) => Linking.openURL(url),
  };
}
