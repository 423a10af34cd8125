import type { Clock } from './clock';
import type { Device } from './device';
import type { Feedback } from './feedback';
import type { Locator } from './locator';
import type { Files } from './files';
import type { TextSharing } from './text-sharing';

export interface Ports {
  readonly clock: Clock;
  readonly device: Device;
  readonly feedback: Feedback;
  readonly locator: Locator;
  readonly textSharing: TextSharing;
  readonly files: Files;
}
