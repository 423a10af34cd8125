import { expect, test } from '../support/browser-test';

test('Check 2: the unvocalised word for "morning" finds the morning chapter', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByTestId('search-input').fill('الصباح');
  await expect(page.getByTestId(/^chapter-\d+$/).first()).toHaveAttribute(
    'data-testid',
    'chapter-27',
  );
});
