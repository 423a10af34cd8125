import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';

// Vowel marks, the dagger alef and the Qur'anic annotation signs.
const DIACRITIC_PATTERN = /[\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED]/;

test('Check 4: with diacritics off, no item shows a mark', async ({ app, page }) => {
  const items = page.getByRole('main').getByTestId(/^item-\d+$/);
  // The last item of chapter 1 is a passage of the Qur'an.
  const lastItem = page.getByTestId('item-41');
  await app.open();
  await page.getByTestId('chapter-1').click();
  await expect(items.first()).toContainText(getBookItem(11).textAr);
  await expect(lastItem).toContainText(DIACRITIC_PATTERN);

  await app.getButton('Back').click();
  await app.openTab('settings');
  await page.getByRole('switch', { name: 'Diacritics' }).click();
  await app.openTab('index');
  await page.getByTestId('chapter-1').click();

  await expect(items.first()).toContainText(getBookItem(11).textPlain);
  await expect(lastItem).toBeAttached();
  await expect(items.filter({ hasText: DIACRITIC_PATTERN })).toHaveCount(0);
});
