import { expect, test } from '../support/browser-test';
import { expectRowIds } from '../support/collection-steps';
import { dragByMouse, dragByTouch } from '../support/gestures';
import { getBookItem } from '../support/book';

test.beforeEach(async ({ app, page }) => {
  await app.open('/chapter/1');
  for (const itemId of [21, 41, 11, 31]) await page.getByTestId(`star-${itemId}`).click();
  await page.getByRole('button', { name: /^(Back|رجوع)$/ }).click();
  await app.openTab('favourites');
  await expectRowIds(app, 'favourite', [31, 11, 41, 21]);
});

for (const locale of ['en-GB', 'ar-SA']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a swipe to either side removes a row, by touch and by mouse', async ({ app, page }) => {
      await dragByTouch(page.getByTestId('favourite-31'), { deltaX: 150 });
      await expectRowIds(app, 'favourite', [11, 41, 21]);
      await dragByTouch(page.getByTestId('favourite-11'), { deltaX: -150 });
      await expectRowIds(app, 'favourite', [41, 21]);
      await dragByMouse(page.getByTestId('favourite-41'), { deltaX: 150 });
      await expectRowIds(app, 'favourite', [21]);
      await dragByMouse(page.getByTestId('favourite-21'), { deltaX: -150 });
      await expectRowIds(app, 'favourite', []);
      await expect(page).toHaveURL('/favourites');
    });
  });
}

test('a short swipe does nothing, and a tap then opens the item', async ({ page }) => {
  const row = page.getByTestId('favourite-41');
  await dragByMouse(row, { deltaX: 40 });
  await dragByTouch(row, { deltaX: -40 });
  await expect(page).toHaveURL('/favourites');

  await row.click();
  await expect(page).toHaveURL('/chapter/1?item=41');
  await expect(page.getByTestId('item-41')).toBeInViewport();
});

test('undo after a removal by keyboard restores the order, and it lasts', async ({ app, page }) => {
  await app.getButton('Remove from favourites: The closing verses of Al Imran').press('Enter');
  await expect(page.getByTestId('favourite-41')).toBeHidden();
  await app.getButton('Undo').press('Enter');
  await expectRowIds(app, 'favourite', [31, 11, 41, 21]);
  await app.restart();
  await expectRowIds(app, 'favourite', [31, 11, 41, 21]);
});

test('Recite starts at the newest favourite, and the undo toast does not cover it', async ({
  app,
  page,
}) => {
  await dragByTouch(page.getByTestId('favourite-31'), { deltaX: 150 });
  await expect(app.getButton('Undo')).toBeVisible();
  await app.getButton('Recite').click();
  await expect(page.getByTestId('recite-text')).toHaveText(getBookItem(11).textAr);
});
