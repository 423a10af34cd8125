import tapSound from '@assets/generated/tap.wav';
import type { AudioPlayer } from 'expo-audio';

async function loadPlayer(): Promise<AudioPlayer> {
  const { createAudioPlayer, setAudioModeAsync } = await import('expo-audio');
  // Until this mode is set, playing stops the audio of other apps.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  return createAudioPlayer(tapSound, { keepAudioSessionActive: true });
}

/** Returns a function that plays the click. The player is created by its first call. */
export function createTapSound(): () => void {
  let playerPromise: Promise<AudioPlayer> | undefined;
  const playFromStart = async (): Promise<void> => {
    const player = await (playerPromise ??= loadPlayer());
    // play() does not rewind a finished sound.
    await player.seekTo(0);
    player.play();
  };
  return () => {
    playFromStart().catch((error: unknown) => {
      playerPromise = undefined;
      console.error(error);
    });
  };
}
