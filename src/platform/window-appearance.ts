import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { WindowAppearance } from '@/domain/ports/device';

export function setWindowAppearance({ theme, backgroundColor }: WindowAppearance): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  setBackgroundColorAsync(backgroundColor).catch(console.error);
}
