import type { Clock } from '@/domain/ports/clock';

import { getTimeZone } from './system-locale';

export function createClock(): Clock {
  return { getNow: () => Date.now(), getTimeZone };
}
