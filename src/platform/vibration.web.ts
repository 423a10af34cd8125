const PULSE_MS = 220;
const GAP_MS = 140;
const TICK_MS = 12;

function playPattern(pattern: number[]): void {
  // Safari and Firefox have no Vibration API.
  if ('vibrate' in navigator) navigator.vibrate(pattern);
}

export function vibrate(pulseCount: number): void {
  const length = pulseCount * 2 - 1;
  playPattern(Array.from({ length }, (_, index) => (index % 2 === 0 ? PULSE_MS : GAP_MS)));
}

export function playTick(): void {
  playPattern([TICK_MS]);
}
