import { readFile } from 'node:fs/promises';

import { book, getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';
import { addCustomItem } from '../support/collection-steps';

async function readSharedPicture(page) {
  await page.waitForFunction(() => window.recordedShares.length > 0);
  return page.evaluate(async () => {
    const bitmap = await createImageBitmap(window.recordedShares[0].files[0]);
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    // Only the passage's ink is this dark in the green channel.
    const inkPixelCount = data.filter((value, index) => index % 4 === 1 && value < 50).length;
    return { width, height, cornerColor: [...data.slice(0, 4)], inkPixelCount };
  });
}

test('the dark theme shares the whole card on light paper', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open('/share-picture?item=751');
  await app.getButton('Share picture').click();
  const picture = await readSharedPicture(page);
  const cardHeight = await page.getByTestId('picture-card').evaluate((card) => card.scrollHeight);
  expect(picture).toMatchObject({
    width: 1080,
    height: 2 * cardHeight,
    cornerColor: [0xf8, 0xf2, 0xe4, 0xff],
  });
  expect(picture.inkPixelCount).toBeGreaterThan(10_000);
});

test('the card has the text in the chosen font and mode, its source and its chapter', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Amiri' }).click();
  await page.getByRole('switch', { name: 'Diacritics' }).click();
  await app.open('/share-picture?item=11');
  const card = page.getByTestId('picture-card');
  const { textPlain, reference } = getBookItem(11);
  await expect(card.getByText(textPlain)).toHaveCSS('font-family', 'amiri');
  await expect(card).toContainText(reference);
  await expect(card).toContainText(book.chapters[0].titleEn);
});

test('a custom item’s card does not carry the book’s name', async ({ app, page }) => {
  const itemId = await addCustomItem(app, { text: 'نص للتجربة' });
  await app.open(`/share-picture?item=${itemId}`);
  await expect(page.getByTestId('picture-card')).toContainText('A personal supplication');
  await expect(page.getByTestId('picture-card')).not.toContainText('Hisn al-Muslim');
});

test('a browser that cannot share files downloads a PNG', async ({ app, page }) => {
  await app.open('/share-picture?item=11');
  await page.evaluate(() => void (navigator.canShare = () => false));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton('Share picture').click(),
  ]);
  expect(download.suggestedFilename()).toBe('supplication-11.png');
  expect((await readFile(await download.path())).toString('ascii', 1, 4)).toBe('PNG');
});

test('a surah too long for a picture is shared whole, as text', async ({ app }) => {
  await app.open('/share-picture?item=1101');
  await app.getButton('Share as text').click();
  expect(await app.getSharedTexts()).toEqual([expect.stringContaining(getBookItem(1101).textAr)]);
});
