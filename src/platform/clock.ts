import { getCalendars } from 'expo-localization';

import type { Clock } from '@/domain/ports/clock';

export function createClock(): Clock {
  return {
    getNow: () => Date.now(),
    // Hermes keeps the zone that it started in, so the system is asked instead of Intl.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
