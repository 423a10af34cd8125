import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';
import { addCustomItem, expectRowIds } from '../support/collection-steps';
import { dragByMouse, dragByTouch } from '../support/gestures';

test('the picker adds a custom item and a search result', async ({ app, page }) => {
  const customItemId = await addCustomItem(app, { text: 'نص للتجربة' });
  await app.open('/my-set');
  await app.getButton('Add items').click();
  await page.getByTestId(`picker-item-${customItemId}`).click();
  await page.getByTestId('picker-search').fill('ayat al kursi');
  await page.getByTestId('picker-item-751').click();
  await app.getButton('Done').click();
  await expectRowIds(app, 'set-item', [customItemId, 751]);
});

test.describe('with three items', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/my-set');
    await app.getButton('Add items').click();
    await page.getByTestId('picker-chapter-1').click();
    for (const itemId of [11, 21, 31]) await page.getByTestId(`picker-item-${itemId}`).click();
    await app.getButton('Done').click();
  });

  test('rows move by touch, by mouse and by keyboard', async ({ app, page }) => {
    await app.getButton('Reorder').click();
    await dragByTouch(page.getByTestId('drag-handle-11'), { deltaY: 400 });
    await expectRowIds(app, 'reorder-item', [21, 31, 11]);
    await dragByMouse(page.getByTestId('drag-handle-31'), { deltaY: -60 });
    await expectRowIds(app, 'reorder-item', [31, 21, 11]);

    await page.getByTestId('reorder-item-31').getByLabel('Move down').press('Enter');
    await expectRowIds(app, 'reorder-item', [21, 31, 11]);
    await page.keyboard.press('Enter');
    await app.getButton('Done').click();
    await expectRowIds(app, 'set-item', [21, 11, 31]);
  });

  test('recitation uses the reader’s count', async ({ app, page }) => {
    await page.getByTestId('set-repeat-11').click();
    await page.getByRole('textbox', { name: 'Times to repeat' }).fill('٢');
    await app.getButton('Save').click();
    await expect(page.getByTestId('set-repeat-11')).toHaveText('×2');

    await app.getButton('Recite').click();
    await page.getByTestId('count-pad').click();
    await expect(page.getByTestId('count-value')).toHaveText('1');
    await expect(page.getByTestId('count-pad')).toHaveAccessibleDescription('1 of 2');
    await page.getByTestId('count-pad').click();
    await expect(page.getByTestId('recite-text')).toHaveText(getBookItem(21).textAr);
  });

  test('undo returns a removed item to its index', async ({ app, page }) => {
    await page.getByTestId('set-item-21').getByLabel('Remove from my daily set').click();
    await expectRowIds(app, 'set-item', [11, 31]);
    await app.getButton('Undo').click();
    await expectRowIds(app, 'set-item', [11, 21, 31]);
  });
});
