/** No method throws or blocks: counting never waits for feedback. */
export interface Feedback {
  /** iOS ignores vibration durations, so signals differ by their number of pulses. */
  vibrate(pulseCount: number): void;
  playTick(): void;
  playTapSound(): void;
}
