import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    recordedNotifications: Notification[];
  }
}

/** Keeps a reference to each real Notification that the app shows. Call before opening it. */
export async function recordNotifications(page: Page) {
  await page.addInitScript(() => {
    window.recordedNotifications = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        window.recordedNotifications.push(this);
      }
    };
  });
}

export function getNotificationTitles(page: Page) {
  return page.evaluate(() => window.recordedNotifications.map(({ title }) => title));
}

export async function tapLastNotification(page: Page) {
  await page.evaluate(() => window.recordedNotifications.at(-1)!.dispatchEvent(new Event('click')));
}

export async function fillNewReminder(page: Page, label: string, time = '17:00') {
  await page.getByTestId('reminder-add').click();
  await page.getByTestId('reminder-label').fill(label);
  await page.getByLabel('Time', { exact: true }).fill(time);
}

export async function saveReminder(page: Page) {
  await page.getByTestId('reminder-save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
