import type { Clock } from './clock';
import type { Device } from './device';
import type { Feedback } from './feedback';

export interface Ports {
  readonly clock: Clock;
  readonly device: Device;
  readonly feedback: Feedback;
}
