import type { Page } from '@playwright/test';

import { expect, test } from '../../support/browser-test';

// page.goBack() would wait for a navigation, which an open dialog cancels.
async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}

for (const { kind, openerName, firstName, lastName } of [
  { kind: 'sheet', openerName: 'Target: 33', firstName: 'Close', lastName: 'Save' },
  { kind: 'confirmation', openerName: 'Reset', firstName: 'Cancel', lastName: 'Reset' },
]) {
  test.describe(`a ${kind}`, () => {
    const getOpener = (page: Page) =>
      page.getByRole('main').getByRole('button', { name: openerName });
    const getDialogButton = (page: Page, name: string) =>
      page.getByRole('dialog').getByRole('button', { name });

    test.beforeEach(async ({ app, page }) => {
      await app.open();
      await app.getButton('Counter').press('Enter');
      await getOpener(page).press('Enter');
      await expect(getDialogButton(page, firstName)).toBeFocused();
    });

    test('holds focus in both directions', async ({ page }) => {
      await page.keyboard.press('Shift+Tab');
      await expect(getDialogButton(page, lastName)).toBeFocused();

      await page.keyboard.press('Tab');
      await expect(getDialogButton(page, firstName)).toBeFocused();
    });

    test('closes on Escape and returns focus', async ({ page }) => {
      await page.keyboard.press('Escape');

      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(getOpener(page)).toBeFocused();
    });

    test("closes on the browser's Back, and the next Back leaves the screen", async ({ page }) => {
      await pressBrowserBack(page);
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(getOpener(page)).toBeFocused();

      await pressBrowserBack(page);
      await expect(page.getByTestId('search-input')).toBeVisible();
    });
  });
}

test("the browser's Back closes only the upper of two sheets", async ({ app, page }) => {
  await app.open();
  await app.openTab('reminders');
  await page.getByTestId('reminder-add').click();
  await page.getByTestId('reminder-link').click();
  await expect(page.getByRole('dialog', { name: 'Choose a chapter' })).toBeVisible();

  await pressBrowserBack(page);

  await expect(page.getByRole('dialog', { name: 'New reminder' })).toBeVisible();
  await expect(page.getByTestId('reminder-link')).toBeFocused();
});
