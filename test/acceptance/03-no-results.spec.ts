import { expect, test } from '../support/browser-test';

test('Check 3: "zzzz" shows No results, and clearing restores the list', async ({ app, page }) => {
  const chapterRows = page.getByTestId(/^chapter-\d+$/);
  await app.open();
  await page.getByTestId('search-input').fill('zzzz');
  await expect(app.getText('No results')).toBeVisible();
  await expect(chapterRows).toHaveCount(0);

  await app.getButton('Clear search').click();
  await expect(page.getByTestId('search-input')).toHaveValue('');
  await expect(chapterRows).toHaveCount(132);
});
