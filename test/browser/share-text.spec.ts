import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const ITEM = getBookItem(11);
const EXPECTED_TEXT = `${ITEM.textAr}\n${ITEM.reference}\nWaking up`;

test('with diacritics off, entry 75 is shared as the whole verse without marks', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: /^Diacritics/ }).uncheck();
  await app.open('/chapter/27');

  await page.getByTestId('share-751').click();

  const [text, reference, title] = (await app.getSharedTexts())[0]!.split('\n');
  expect(text).toMatch(/﴿الله لا إله إلا هو الحي القيوم .* وهو العلي العظيم/);
  expect(text).not.toMatch(/[\p{M}\u06D6-\u06ED<>{}]/u);
  expect([reference, title]).toEqual(['Hakim 1/562', 'Morning and evening remembrances']);
});

test('sharing with the meaning adds it below the text', async ({ app, page }) => {
  await app.open('/chapter/1');

  await page.getByTestId('item-11').getByRole('button', { name: 'More' }).click();
  await app.getButton('Share with the meaning').click();

  await expect
    .poll(() => app.getSharedTexts())
    .toEqual([`${ITEM.textAr}\n${ITEM.meaning}\n${ITEM.reference}\nWaking up`]);
});

test('copying puts the three lines on the clipboard', async ({ app, page }) => {
  await app.open('/chapter/1');

  await page.getByTestId('copy-11').click();

  await expect(page.getByRole('alert')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(EXPECTED_TEXT);
});

test('a browser without a share sheet copies instead', async ({ app, page }) => {
  await app.open('/chapter/1');
  await page.evaluate(() => Object.assign(navigator, { share: undefined }));

  await page.getByTestId('share-11').click();

  await expect(page.getByRole('alert')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(EXPECTED_TEXT);
});
