import type { Page } from '@playwright/test';

import { PALETTES } from '@/ui/tokens';

import { expect, test } from '../support/browser-test';
import { convertToRgb } from '../support/colors';

async function openWithoutBundle(page: Page) {
  await page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript' }));
  await page.goto('/');
}

async function expectAppearance(page: Page, scheme: 'light' | 'dark', direction: 'ltr' | 'rtl') {
  const { paper } = PALETTES[scheme];
  const themeColor = page.locator('meta[name="theme-color"]');
  await expect(page.locator('html')).toHaveCSS('background-color', convertToRgb(paper));
  await expect(page.locator('html')).toHaveAttribute('dir', direction);
  await expect(themeColor).toHaveAttribute('content', paper, { ignoreCase: true });
}

test('Chromium finds the app installable', async ({ app, page, context }) => {
  await app.open();
  const session = await context.newCDPSession(page);

  const manifest = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  expect(manifest.errors).toEqual([]);
  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the app asks the browser to keep its storage', async ({ app, page }) => {
  let requestCount = 0;
  await page.exposeFunction('recordPersistRequest', () => ++requestCount);
  await page.addInitScript('navigator.storage.persist = () => recordPersistRequest()');

  await app.open();

  await expect.poll(() => requestCount).toBe(1);
});

test.describe('before the bundle has loaded on a dark, Arabic device', () => {
  test.use({ colorScheme: 'dark', locale: 'ar-EG' });

  test('a first visit follows the device', async ({ page }) => {
    await openWithoutBundle(page);

    await expectAppearance(page, 'dark', 'rtl');
  });

  test("a later visit follows the reader's settings", async ({ app, page }) => {
    await app.open('/settings');
    await page.getByRole('radio', { name: 'English' }).click();
    await page.getByRole('radio', { name: 'Light' }).click();
    await expectAppearance(page, 'light', 'ltr');

    await openWithoutBundle(page);

    await expectAppearance(page, 'light', 'ltr');
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`keyboard focus has a ring in the ${colorScheme} theme's accent`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await app.open('/counter');

    await page.keyboard.press('Tab');

    const accent = convertToRgb(PALETTES[colorScheme].accent);
    await expect(page.locator(':focus')).toHaveCSS('outline', `${accent} solid 2px`);
  });
}

test('no element of a recitation allows double-tap zoom', async ({ app, page }) => {
  await app.open('/recite/17');

  const touchActions = await page
    .locator('#root *')
    .evaluateAll((elements) => elements.map((element) => getComputedStyle(element).touchAction));

  expect(touchActions).toContain('manipulation');
  expect(touchActions).not.toContain('auto');
});
