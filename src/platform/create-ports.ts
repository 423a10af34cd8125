import type { Ports } from '@/domain/ports/ports';

import { createClock } from './clock';
import { createDevice } from './device';
import { requestPosition } from './locator';
import { createFiles } from './files';
import { createTapSound } from './tap-sound';
import { createTextSharing } from './text-sharing';
import { playTick, vibrate } from './vibration';

export function createPorts(): Ports {
  return {
    clock: createClock(),
    device: createDevice(),
    feedback: { vibrate, playTick, playTapSound: createTapSound() },
    locator: { requestPosition },
    textSharing: createTextSharing(),
    files: createFiles(),
  };
}
