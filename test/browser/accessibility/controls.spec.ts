import { expect, test } from '../../support/browser-test';

test('a radio group is one Tab stop, at its selected option', async ({ app, page }) => {
  await app.open('/settings');

  await page.getByRole('radio', { name: 'System' }).press('Tab');

  await expect(page.getByRole('radio', { name: 'English' })).toBeFocused();
});

test('an arrow key selects the next option, and wraps at the end', async ({ app, page }) => {
  await app.open('/settings');

  await page.getByRole('radio', { name: 'System' }).press('ArrowLeft');

  await expect(page.getByRole('radio', { name: 'Dark', checked: true })).toBeFocused();
});

test('a radio group with no selection is still a Tab stop', async ({ app, page }) => {
  await app.open('/counter');
  await page.getByTestId('edit-target').click();
  await page.getByRole('textbox').fill('7');

  await page.keyboard.press('Tab');

  await expect(page.getByRole('radio').first()).toBeFocused();
});

test("an arrow key on a recitation's occasions moves focus, not the recitation", async ({
  app,
  page,
}) => {
  await app.open('/recite/25?occasion=fajr');

  await page.getByRole('radio', { name: 'Fajr' }).press('ArrowRight');

  await expect(page.getByRole('radio', { name: 'Dhuhr', checked: false })).toBeFocused();
  await expect(page.getByTestId('recite-position')).toHaveText(/^1 of/);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test('the left arrow key selects the next tab', async ({ app, page }) => {
    await app.open('/favourites');

    await page.getByTestId('tab-favourites').press('ArrowLeft');

    await expect(page.getByRole('tab', { name: 'التذكيرات', selected: true })).toBeFocused();
  });
});

test.describe('on the paywall', () => {
  test.use({ entry: 'dev' });

  test('Enter opens a link', async ({ app, page }) => {
    const openedUrls: string[] = [];
    await page.exposeFunction('recordOpenedUrl', (url: string) => openedUrls.push(url));
    await page.addInitScript('window.open = (url) => recordOpenedUrl(url)');
    await app.open('/paywall');

    await page.getByRole('link', { name: 'Terms of use' }).press('Enter');

    await expect.poll(() => openedUrls).toEqual([expect.stringContaining('terms')]);
  });
});
