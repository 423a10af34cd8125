import type { Page } from '@playwright/test';

import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';
import { tapCountPad } from '../support/counting';

function getCards(page: Page, itemIds: number[]) {
  return page.getByTestId(new RegExp(`^item-(${itemIds.join('|')})$`));
}

test.beforeEach(({ app }) => app.setTime('2027-01-08T08:00:00Z'));

test('a card shows the words, the count, the source, the virtue and the meaning', async ({
  app,
  page,
}) => {
  const { textAr, reference, virtue, meaning, transliteration } = getBookItem(861);

  await app.open('/chapter/27?item=861');

  for (const text of [textAr, '×3', reference, virtue!.en, meaning, transliteration!]) {
    await expect(page.getByTestId('item-861')).toContainText(text);
  }
});

for (const [description, itemId, firstItemId] of [
  ['the last item, below two whole surahs', 1111, 991],
  ['an evening item in the morning', 971, 751],
] as const) {
  // Not every browser has scroll anchoring of its own.
  for (const overflowAnchor of ['auto', 'none']) {
    test(`a link lands on ${description}, with overflow-anchor: ${overflowAnchor}`, async ({
      app,
      page,
    }) => {
      await page.addInitScript((value) => {
        const sheet = new CSSStyleSheet();
        sheet.insertRule(`* { overflow-anchor: ${value} }`);
        document.adoptedStyleSheets = [sheet];
      }, overflowAnchor);

      await app.open(`/chapter/${getBookItem(itemId).chapterId}?item=${itemId}`);
      await page.getByTestId(`item-${firstItemId}`).waitFor();

      const { y } = (await page.getByTestId(`item-${itemId}`).boundingBox())!;
      expect(y).toBeGreaterThan(50);
      expect(y).toBeLessThan(160);
    });
  }
}

test('chapter 27 switches between its morning and evening items', async ({ app, page }) => {
  await app.open('/chapter/27');
  await expect(getCards(page, [771, 931, 941, 951, 981])).toHaveCount(5);
  await expect(getCards(page, [772, 971])).toHaveCount(0);

  await page.getByRole('radio', { name: 'Evening' }).click();

  await expect(getCards(page, [772, 971, 981])).toHaveCount(3);
  await expect(getCards(page, [771, 931, 941, 951])).toHaveCount(0);
});

test('the card, the Counter and recitation share one count', async ({ app, page }) => {
  await app.open('/chapter/17');
  await page.getByTestId('count-331').click();
  await expect(page.getByTestId('count-331')).toHaveText('2 left');

  await page.getByTestId('counter-331').click();
  await tapCountPad(page, 1);
  await expect(page.getByTestId('count-value')).toHaveText('2');

  await app.getButton('Back').click();
  await app.getButton('Recite').click();
  await tapCountPad(page, 1);
  await app.getButton('Back').click();
  await expect(page.getByTestId('count-331')).toHaveText('Done');
});

test('a chapter left open since the morning shows the evening on return', async ({ app, page }) => {
  await app.open('/chapter/27?occasion=morning');

  await app.setTime('2027-01-08T16:00:00Z');
  await app.returnToForeground();

  await expect(page.getByRole('radio', { name: 'Evening' })).toBeChecked();
});

test('the slider in the top bar resizes the text', async ({ app, page }) => {
  await app.open('/chapter/7');
  await app.getButton('Text size').click();

  await page.getByRole('slider').fill('30');

  await expect(app.getText(getBookItem(111).textAr)).toHaveCSS('font-size', '30px');
});
