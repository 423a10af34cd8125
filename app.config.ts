// Lets Expo load the TypeScript modules and plugins that this file refers to.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './plugins/android-permissions';
import { PALETTES } from './src/ui/tokens';

interface Variant {
  /** The path from the Expo project's directory to the repository's root. */
  readonly rootPath: string;
  readonly identifierSuffix: string;
  readonly nameSuffix: string;
  readonly needsInternet: boolean;
  readonly extraPlugins?: readonly string[];
}

/** A placeholder: see docs/releasing.md. */
const APP_IDENTIFIER = 'com.example.hisnalmuslim';
const APP_NAMES = { en: 'Hisn al-Muslim', ar: 'حصن المسلم' };
const LOCATION_PURPOSES = {
  en: 'Your approximate location is used to work out prayer times on this device. The app sends it nowhere.',
  ar: 'يُستخدم موقعك التقريبي لحساب مواقيت الصلاة على جهازك، ولا يرسله التطبيق إلى أي جهة.',
};

export function createAppConfig(variant: Variant): ExpoConfig {
  const { rootPath, identifierSuffix, nameSuffix, needsInternet, extraPlugins = [] } = variant;
  const { light, dark } = PALETTES;
  const getIconPath = (name: string): string => `${rootPath}/assets/icons/${name}.png`;
  const getPluginPath = (name: string): string => `${rootPath}/plugins/${name}.ts`;
  const createLocale = (language: 'en' | 'ar'): Record<string, object> => ({
    android: { app_name: APP_NAMES[language] + nameSuffix },
    ios: {
      CFBundleDisplayName: APP_NAMES[language] + nameSuffix,
      NSLocationWhenInUseUsageDescription: LOCATION_PURPOSES[language],
    },
  });

  return {
    name: APP_NAMES.en + nameSuffix,
    slug: 'hisn-al-muslim',
    version: '1.0.0',
    scheme: 'hisnalmuslim',
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: light.accent,
    icon: getIconPath('icon'),
    locales: { en: createLocale('en'), ar: createLocale('ar') },
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APP_IDENTIFIER + identifierSuffix,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true, NSLocationDefaultAccuracyReduced: true },
      privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
    },
    android: {
      package: APP_IDENTIFIER + identifierSuffix,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: needsInternet
        ? BLOCKED_ANDROID_PERMISSIONS
        : [...BLOCKED_ANDROID_PERMISSIONS, 'android.permission.INTERNET'],
      adaptiveIcon: {
        foregroundImage: getIconPath('adaptive'),
        monochromeImage: getIconPath('monochrome'),
        backgroundColor: light.accent,
      },
    },
    // Static rendering would bypass the entry, which hands in the storage and ports.
    web: { output: 'single' },
    plugins: [
      ...extraPlugins,
      // Edits apply in reverse order, so this must precede expo-notifications, which it corrects.
      getPluginPath('with-local-notifications-only'),
      getPluginPath('with-android-text-wrapping'),
      [getPluginPath('with-android-accent-color'), { light: light.accent, dark: dark.accent }],
      ['expo-router', { sitemap: false }],
      // DirectionRoot follows the app's language. The device's language must not mirror the root.
      ['expo-localization', { supportsRTL: false }],
      ['expo-notifications', { icon: getIconPath('notification'), color: light.accent }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSES.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getIconPath('splash-light'),
          imageWidth: 144,
          backgroundColor: light.paper,
          dark: { image: getIconPath('splash-dark'), backgroundColor: dark.paper },
        },
      ],
    ],
  };
}

// The production entry hands in no Billing or AdSlot, and nothing else uses the network.
export default createAppConfig({
  rootPath: '.',
  identifierSuffix: '',
  nameSuffix: '',
  needsInternet: false,
  extraPlugins: ['./plugins/without-dev-launcher.ts'],
});
