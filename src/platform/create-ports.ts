import type { Ports } from '@/domain/ports/ports';

import { createClock } from './clock';
import { createDevice } from './device';
import { requestPosition } from './locator';
import { createFiles } from './files';
import { createNetwork } from './network';
import { createPictureSharing } from './picture-sharing';
import { createNotifier } from './notifier/create-notifier';
import { createTapSound } from './tap-sound';
import { createTextSharing } from './text-sharing';
import { playTick, vibrate } from './vibration';

export function createPorts(): Ports {
  return {
    network: createNetwork(),
    clock: createClock(),
    device: createDevice(),
    feedback: { vibrate, playTick, playTapSound: createTapSound() },
    locator: { requestPosition },
    pictureSharing: createPictureSharing(),
    notifier: createNotifier(),
    textSharing: createTextSharing(),
    files: createFiles(),
  };
}
