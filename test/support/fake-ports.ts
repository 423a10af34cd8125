import type { Language } from '@/domain/language';
import { createObservable } from '@/domain/observable';
import type { Clock } from '@/domain/ports/clock';
import type { Device } from '@/domain/ports/device';
import type { Feedback } from '@/domain/ports/feedback';
import type { NetworkStatus } from '@/domain/ports/network';
import type { Locator, LocatorResult } from '@/domain/ports/locator';

import { FakeFiles } from './fake-files';
import { FakePictureSharing } from './fake-picture-sharing';
import { MemoryNotifier } from './memory-notifier';
import type { TextSharing } from '@/domain/ports/text-sharing';

export class FakeClock implements Clock {
  now = Date.parse('2027-01-08T08:00:00Z');
  timeZone = 'Europe/London';

  getNow = () => this.now;
  getTimeZone = () => this.timeZone;

  setTime(isoTime: string) {
    this.now = Date.parse(isoTime);
  }
}

export class FakeDevice implements Device {
  language: Language = 'en';
  wakeLockCount = 0;
  private readonly foregroundListeners = new Set<() => void>();

  getLanguage = () => this.language;
  uses24HourClock = () => true;
  setWindowAppearance() {}
  hideSplashScreen() {}
  async openUrl() {}

  subscribeToForeground(listener: () => void) {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  }

  keepScreenAwake() {
    this.wakeLockCount += 1;
    return () => void (this.wakeLockCount -= 1);
  }

  returnToForeground() {
    this.foregroundListeners.forEach((listener) => listener());
  }
}

export class FakeFeedback implements Feedback {
  vibrationPulses: number[] = [];
  tickCount = 0;
  soundCount = 0;

  vibrate = (pulseCount: number) => void this.vibrationPulses.push(pulseCount);
  playTick = () => void (this.tickCount += 1);
  playTapSound = () => void (this.soundCount += 1);
}

export class FakeTextSharing implements TextSharing {
  sharedTexts: string[] = [];
  copiedTexts: string[] = [];

  canShare = () => true;
  shareText = async (text: string) => void this.sharedTexts.push(text);
  copyText = async (text: string) => void this.copiedTexts.push(text);
}

export class FakeLocator implements Locator {
  result: LocatorResult | Promise<LocatorResult> = { status: 'denied' };

  requestPosition = async () => this.result;
}

export function createFakePorts() {
  const clock = new FakeClock();
  return {
    network: { status: createObservable<NetworkStatus>('online') },
    clock,
    device: new FakeDevice(),
    feedback: new FakeFeedback(),
    locator: new FakeLocator(),
    pictureSharing: new FakePictureSharing(),
    notifier: new MemoryNotifier(clock),
    textSharing: new FakeTextSharing(),
    files: new FakeFiles(),
  };
}
