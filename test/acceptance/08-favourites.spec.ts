import { expect, test } from '../support/browser-test';
import { dragByTouch } from '../support/gestures';

test('Check 8: a starred item is listed, and returns after a swipe and undo', async ({
  app,
  page,
}) => {
  await app.open('/chapter/1');
  await page.getByTestId('star-11').click();
  await app.getButton('Back').click();
  await app.openTab('favourites');
  const row = page.getByTestId('favourite-11');
  await expect(row).toBeVisible();

  await dragByTouch(row, { deltaX: -150 });
  await expect(row).toBeHidden();

  await app.getButton('Undo').click();
  await expect(row).toBeVisible();
});
