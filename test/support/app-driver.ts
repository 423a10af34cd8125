import type { Page } from '@playwright/test';

declare global {
  interface Window {
    recordedVibrations: number[][];
    recordedShares: ShareData[];
  }
}

/** Drives the real app, and records what it sends to the browser's vibrator and share sheet. */
export class AppDriver {
  private constructor(readonly page: Page) {}

  static async create(page: Page) {
    await page.addInitScript(() => {
      window.recordedVibrations = [];
      window.recordedShares = [];
      navigator.vibrate = (pattern) => window.recordedVibrations.push(pattern as number[]) > 0;
      navigator.canShare = () => true;
      navigator.share = async (data) => void window.recordedShares.push(data!);
    });
    return new AppDriver(page);
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.waitForScreen();
  }

  async restart() {
    await this.page.reload();
    await this.waitForScreen();
  }

  async openTab(name: 'index' | 'favourites' | 'reminders' | 'settings') {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  /** Fixes Date.now(), while timers keep running. */
  async setTime(isoTime: string) {
    await this.page.clock.setFixedTime(isoTime);
  }

  async returnToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches text on the screen that is showing, not on those that stay mounted below it. */
  getText(text: string | RegExp) {
    return this.page.getByRole('main').getByText(text, { exact: true });
  }

  /** Returns the number of pulses in each vibration so far. */
  async getVibrationPulses() {
    const patterns = await this.page.evaluate(() => window.recordedVibrations);
    return patterns.map((pattern) => Math.ceil(pattern.length / 2));
  }

  getSharedTexts() {
    return this.page.evaluate(() => window.recordedShares.map((data) => data.text));
  }

  private async waitForScreen() {
    await this.page.getByRole('heading', { level: 1 }).waitFor();
  }
}
