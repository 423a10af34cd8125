import type { Language } from '@/domain/language';
import type { Unsubscribe } from '@/domain/observable';
import type { ThemePreference } from '@/domain/settings/settings';

export interface WindowAppearance {
  readonly title: string;
  readonly language: Language;
  readonly theme: ThemePreference;
  /** What `theme` currently resolves to. */
  readonly scheme: 'light' | 'dark';
  readonly backgroundColor: string;
}

export interface Device {
  getLanguage(): Language;
  uses24HourClock(): boolean;
  /** Calls `listener` each time the app returns from the background. */
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Keeps the display on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Styles what the system draws around the app: root view, keyboard, pickers, browser tab. */
  setWindowAppearance(appearance: WindowAppearance): void;
  hideSplashScreen(): void;
  /** Opens `url` outside the app. Rejects when nothing on the device can open it. */
  openUrl(url: string): Promise<void>;
}
