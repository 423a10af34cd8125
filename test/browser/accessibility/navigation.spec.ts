import { expect, test } from '../../support/browser-test';

test('opening a screen focuses its heading', async ({ app, page }) => {
  await app.open('/settings');

  await app.getButton('Record').press('Enter');

  await expect(page.getByRole('heading', { name: 'Record' })).toBeFocused();
});

test('going back returns focus to the control that opened the screen', async ({ app, page }) => {
  await app.open();
  await page.getByTestId('chapter-3').press('Enter');

  await app.getButton('Back').press('Enter');

  await expect(page.getByTestId('chapter-3')).toBeFocused();
});

test('a form keeps the focus of its first field', async ({ app, page }) => {
  await app.open('/my-supplications');
  await page.getByTestId('add-custom-item').press('Enter');
  await expect(page).toHaveTitle(/New supplication/);

  await page.keyboard.type('Some words');

  await expect(page.getByTestId('custom-text-input')).toHaveValue('Some words');
});

test('Tab leads from the tab bar into the selected tab, past the hidden ones', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByTestId('tab-favourites').press('Enter');
  await expect(page).toHaveTitle(/Favourites/);

  await page.keyboard.press('Tab');

  await expect(app.getButton('My daily set')).toBeFocused();
});

test('a screen below a pushed one has no Tab stops', async ({ app, page }) => {
  await app.open();
  await page.getByTestId('chapter-3').press('Enter');
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();

  await app.getButton('Back').press('Shift+Tab');

  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('the document title follows the screen', async ({ app, page }) => {
  await app.open();
  await expect(page).toHaveTitle('Hisn al-Muslim');

  await app.getButton('Counter').click();
  await expect(page).toHaveTitle('Free counter – Hisn al-Muslim');

  await app.getButton('Back').click();
  await expect(page).toHaveTitle('Hisn al-Muslim');
});

test('the document title follows the language and survives a change of theme', async ({
  app,
  page,
}) => {
  await app.open('/settings');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('radio', { name: 'داكن' }).click();

  await expect(page.locator('html')).toHaveAttribute('data-scheme', 'dark');
  await expect(page).toHaveTitle('الإعدادات – حصن المسلم');
});
