import type { AdSlot } from './ad-slot';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Feedback } from './feedback';
import type { Locator } from './locator';
import type { Notifier } from './notifier';
import type { Files } from './files';
import type { Network } from './network';
import type { PictureSharing } from './picture-sharing';
import type { TextSharing } from './text-sharing';

export interface Ports {
  /** Without it, the app shows no banner. */
  readonly adSlot?: AdSlot;
  /** Without it, the app offers no purchases. */
  readonly billing?: Billing;
  readonly network: Network;
  readonly clock: Clock;
  readonly device: Device;
  readonly feedback: Feedback;
  readonly locator: Locator;
  readonly pictureSharing: PictureSharing;
  readonly notifier: Notifier;
  readonly textSharing: TextSharing;
  readonly files: Files;
}
