import { expect, test } from '../support/browser-test';
import { addCustomItem, expectRowIds } from '../support/collection-steps';

const TEXT = 'نص للتجربة';

test('a saved text is shown as typed, and marked as the reader’s own', async ({ app, page }) => {
  const text = `${TEXT} <img src=x onerror=alert(1)> &amp; {count} [فلان]`;
  const itemId = await addCustomItem(app, {
    text,
    repeat: '٧',
    title: 'A title',
    source: 'A source',
  });
  await app.restart();
  await page.getByTestId(`custom-item-${itemId}`).click();
  for (const expectedText of [text, '×7', 'A title', 'A source', 'Your own supplication']) {
    await expect(page.getByTestId(`item-${itemId}`)).toContainText(expectedText);
  }
});

test('each invalid field gets its message, and keeps its input', async ({ app, page }) => {
  await app.open('/my-supplications/new');
  const textInput = page.getByTestId('custom-text-input');
  const repeatInput = page.getByTestId('custom-repeat-input');
  await repeatInput.fill('0');
  await app.getButton('Save').click();
  await expect(textInput).toHaveAccessibleDescription('Write the words of the supplication.');
  await expect(textInput).toBeFocused();
  await expect(repeatInput).toHaveAccessibleDescription('Enter a whole number from 1 to 9999.');

  await repeatInput.fill('1');
  await textInput.fill('ب'.repeat(5001));
  await app.getButton('Save').click();
  await expect(textInput).toHaveAccessibleDescription(
    'Use at most 5000 characters. This has 5001.',
  );
  await expect(textInput).toHaveValue('ب'.repeat(5001));
});

test('an edit shows on the card and in the list', async ({ app, page }) => {
  const itemId = await addCustomItem(app, { text: TEXT });
  await page.getByTestId(`custom-item-${itemId}`).click();
  await app.getButton('Edit').click();
  await expect(page.getByTestId('custom-text-input')).toHaveValue(TEXT);
  await page.getByTestId('custom-text-input').fill('Edited');
  await app.getButton('Save').click();
  await expect(app.getText('Edited')).toBeVisible();
  await app.getButton('Back').click();
  await expect(page.getByTestId(`custom-item-${itemId}`)).toContainText('Edited');
});

test('every way out of the editor asks before typed text is lost', async ({ app, page }) => {
  await app.open('/favourites');
  await app.getButton('My supplications').click();
  await app.getButton('Add a supplication').click();
  const textInput = page.getByTestId('custom-text-input');
  await textInput.fill(TEXT);

  const unloadDialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await unloadDialog).dismiss();

  await page.evaluate(() => history.back());
  await app.getButton('Cancel').click();
  await expect(textInput).toHaveValue(TEXT);

  await app.getButton('Close').click();
  await app.getButton('Discard').click();
  await expect(app.getText('Keep your own supplications here')).toBeVisible();
  await expect(page).toHaveURL('/my-supplications');
});

test('undoing a deletion brings back the item with its star', async ({ app, page }) => {
  const itemId = await addCustomItem(app, { text: TEXT });
  await page.getByTestId(`custom-item-${itemId}`).click();
  await page.getByTestId(`star-${itemId}`).click();
  await app.open('/favourites');
  await page.getByTestId(`favourite-${itemId}`).click();
  await app.getButton('Delete').click();
  await page.getByTestId('confirm-yes').click();
  await expect(app.getText('No favourites yet — tap the star on any supplication.')).toBeVisible();
  await app.getButton('Undo').click();
  await expectRowIds(app, 'favourite', [itemId]);
});

test('a book item’s id is not a custom item, and leads to the Index', async ({ app, page }) => {
  await app.open('/my-supplications/11');
  await expect(page).toHaveURL('/');
});

test('each line of a mixed text keeps its own direction', async ({ app, page }) => {
  const itemId = await addCustomItem(app, { text: `${TEXT}\nAn English line.` });
  await page.getByTestId(`custom-item-${itemId}`).click();
  await expect(app.getText('An English line.')).toHaveCSS('direction', 'ltr');
  await expect(app.getText(TEXT)).toHaveCSS('direction', 'rtl');
});
