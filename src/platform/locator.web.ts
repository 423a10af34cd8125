import { LOCATOR_TIMEOUT_MS, type LocatorResult } from '@/domain/ports/locator';

// expo-location's browser build locates twice, the first time with no timeout.
export function requestPosition(): Promise<LocatorResult> {
  return new Promise((resolve) => {
    if (!('geolocation' in navigator)) return resolve({ status: 'unavailable' });
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'located', coordinates: coords }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: false, timeout: LOCATOR_TIMEOUT_MS },
    );
  });
}
