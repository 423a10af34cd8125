import { expect, test } from '../support/browser-test';

test.use({ entry: 'dev' });

test('Check 12: the lifetime plan removes banners at once, and after an offline restart', async ({
  app,
  page,
}) => {
  const banner = page.getByTestId('ad-banner');
  await app.open('/?banner=sample');
  await expect(banner).toBeVisible();

  await app.openTab('settings');
  await app.getButton('Remove ads').click();
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await app.getButton('Buy').click();
  await expect(app.getText('Ads are removed')).toBeVisible();
  await expect(banner).toHaveCount(0);

  // The dev entry has no service worker, so the browser reports offline while files are still served.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.open('/?banner=sample');
  await app.openTab('settings');
  await app.getButton('Restore purchases').click();
  await expect(page.getByTestId('toast')).toHaveText('Store unavailable, try later');
  await expect(app.getButton('Ads are removed')).toBeVisible();
  await expect(banner).toHaveCount(0);
});
