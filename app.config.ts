import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hisn al-Muslim',
  slug: 'hisn-al-muslim',
  version: '1.0.0',
  scheme: 'hisnalmuslim',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  // Static rendering would bypass the entry, which hands in the storage and ports.
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
