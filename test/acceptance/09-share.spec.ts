import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';

test('Check 9: the share sheet gets the text, the reference and the chapter title', async ({
  app,
  page,
}) => {
  await app.open('/chapter/1');

  await page.getByTestId('item-11').getByRole('button', { name: 'Share' }).click();

  expect(await app.getSharedTexts()).toEqual([
    `${getBookItem(11).textAr}\nBukhari 6314; Muslim 2711\nWaking up`,
  ]);
});
