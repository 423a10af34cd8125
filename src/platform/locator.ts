import * as Location from 'expo-location';

import { LOCATOR_TIMEOUT_MS, type LocatorResult } from '@/domain/ports/locator';

export async function requestPosition(): Promise<LocatorResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // On Android, `granted` reflects the coarse permission, which is the only one declared.
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const position = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        // Android's dialog would ask the reader to turn on Google's network location.
        mayShowUserSettingsDialog: false,
      }),
      // expo-location has no timeout option.
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), LOCATOR_TIMEOUT_MS);
      }),
    ]);
    return position
      ? { status: 'located', coordinates: position.coords }
      : { status: 'unavailable' };
  } catch {
    // It rejects when location is off, there is no fix, or Google Play services are missing.
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
