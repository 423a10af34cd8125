import { router } from 'expo-router';

import type { LocatorFailure } from '@/domain/ports/locator';

export function openLocationScreen(failure?: LocatorFailure): void {
  router.navigate({ pathname: '/prayer-times/location', params: failure ? { failure } : {} });
}

export function closeLocationScreen(): void {
  router.dismissTo('/prayer-times');
}
