import { NativeModulesProxy } from 'expo-modules-core';
import { AppState, Platform } from 'react-native';
import NativeVibration from 'react-native/Libraries/Vibration/NativeVibration';

import { keepScreenAwake } from '@/platform/keep-awake';
import { createTapSound } from '@/platform/tap-sound';
import { playTick, vibrate } from '@/platform/vibration';

// Only native modules are faked: React Native's and Expo's own JavaScript runs.
jest.unmock('react-native/Libraries/Vibration/Vibration');
jest.mock('react-native/Libraries/Vibration/NativeVibration', () => ({
  vibrate: jest.fn(),
  vibrateByPattern: jest.fn(),
}));
jest.mock('expo-audio/build/AudioModule', () => ({
  setAudioModeAsync: jest.fn(),
  AudioPlayer: jest.fn(),
  AudioRecorder: jest.fn(),
}));

const nativeAudio = jest.requireMock('expo-audio/build/AudioModule');
const { ExpoHaptics: nativeHaptics, ExpoKeepAwake: nativeKeepAwake } = NativeModulesProxy;

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

describe('vibration', () => {
  if (Platform.OS === 'ios') {
    test.each([1, 2, 3])('%i pulses are as many system vibrations', (pulseCount) => {
      vibrate(pulseCount);
      jest.runAllTimers();

      expect(NativeVibration.vibrate).toHaveBeenCalledTimes(pulseCount);
    });

    test('a tick is a haptic, not the 400 ms vibration', () => {
      playTick();

      expect(nativeHaptics.selectionAsync).toHaveBeenCalledTimes(1);
      expect(NativeVibration.vibrate).not.toHaveBeenCalled();
    });
  } else {
    const NO_REPEAT = -1;

    test.each([
      [1, [0, 220]],
      [3, [0, 220, 140, 220, 140, 220]],
    ])('%i pulses are one pattern that starts at once', (pulseCount, pattern) => {
      vibrate(pulseCount);

      expect(NativeVibration.vibrateByPattern.mock.calls).toEqual([[pattern, NO_REPEAT]]);
    });

    test('a tick is a short vibration', () => {
      playTick();

      expect(NativeVibration.vibrate.mock.calls).toEqual([[12]]);
    });
  }
});

describe('the tap sound', () => {
  /** The interruption mode that was in effect for each audible click. */
  let clicks: string[];

  beforeEach(() => {
    clicks = [];
    let interruptionMode = 'doNotMix';
    let isAtStart = true;
    nativeAudio.setAudioModeAsync.mockImplementation(async (mode) => {
      await Promise.resolve();
      interruptionMode = mode.interruptionMode;
    });
    nativeAudio.AudioPlayer.mockImplementation(() => ({
      seekTo: async (seconds: number) => void (isAtStart = seconds === 0),
      play() {
        if (isAtStart) clicks.push(interruptionMode);
        isAtStart = false;
      },
    }));
  });

  async function playSounds(tapCount: number) {
    const playTapSound = createTapSound();
    for (let index = 0; index < tapCount; index++) {
      playTapSound();
      await flushPromises();
    }
  }

  test('leaves the audio session alone until the first tap', async () => {
    await playSounds(0);

    expect(nativeAudio.setAudioModeAsync).not.toHaveBeenCalled();
  });

  test("does not stop another app's audio", async () => {
    await playSounds(1);

    expect(clicks).toEqual(['mixWithOthers']);
  });

  test('plays on every tap, from one player', async () => {
    await playSounds(3);

    expect(clicks).toHaveLength(3);
    expect(nativeAudio.AudioPlayer).toHaveBeenCalledTimes(1);
  });

  test('plays on the next tap after a failure', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    nativeAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('audio session is busy'));

    await playSounds(2);

    expect(clicks).toEqual(['mixWithOthers']);
  });
});

describe('keeping the screen awake', () => {
  const activeTags = new Set<string>();

  beforeEach(() => {
    activeTags.clear();
    nativeKeepAwake.activate.mockImplementation(async (tag: string) => {
      await Promise.resolve();
      activeTags.add(tag);
    });
    nativeKeepAwake.deactivate.mockImplementation(async (tag: string) => activeTags.delete(tag));
  });

  test('releases only its own tag', async () => {
    const releaseFirst = keepScreenAwake('first');
    keepScreenAwake('second');
    await flushPromises();

    releaseFirst();
    await flushPromises();

    expect([...activeTags]).toEqual(['second']);
  });

  test('ends when it is released before the activation has finished', async () => {
    keepScreenAwake('screen')();
    await flushPromises();

    expect(nativeKeepAwake.activate).toHaveBeenCalledWith('screen');
    expect([...activeTags]).toEqual([]);
  });

  test('is released in the foreground if its activity was destroyed first', async () => {
    nativeKeepAwake.deactivate.mockRejectedValueOnce(new Error('no current activity'));
    keepScreenAwake('screen')();
    await flushPromises();
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    onAppStateChange('active');
    await flushPromises();

    expect([...activeTags]).toEqual([]);
  });

  test('is requested again in the foreground after a refusal', async () => {
    nativeKeepAwake.activate.mockRejectedValueOnce(new Error('no current activity'));
    keepScreenAwake('screen');
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    onAppStateChange('active');
    await flushPromises();

    expect([...activeTags]).toEqual(['screen']);
  });
});
