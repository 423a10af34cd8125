import { selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

const ANDROID_PULSE_MS = 220;
const ANDROID_GAP_MS = 140;
const ANDROID_TICK_MS = 12;
// An iOS pulse always lasts 400 ms, and its pattern lists only the delay before each pulse.
const IOS_PULSE_INTERVAL_MS = 600;

export function vibrate(pulseCount: number): void {
  const pattern = Array.from({ length: pulseCount }).flatMap((_, index) => {
    if (Platform.OS === 'ios') return [index === 0 ? 0 : IOS_PULSE_INTERVAL_MS];
    return [index === 0 ? 0 : ANDROID_GAP_MS, ANDROID_PULSE_MS];
  });
  Vibration.vibrate(pattern);
}

export function playTick(): void {
  // expo-haptics is too faint on Android, and iOS has no short vibration.
  if (Platform.OS === 'ios') selectionAsync().catch(console.error);
  else Vibration.vibrate(ANDROID_TICK_MS);
}
