import type { Page } from '@playwright/test';

import { getBookItem } from '../../support/book';
import { expect, test } from '../../support/browser-test';
import { tapCountPad } from '../../support/counting';

const getRecitedText = (page: Page) => page.getByRole('article', { name: 'Text to recite' });

test('Space counts while the heading has focus', async ({ app, page }) => {
  await app.open('/recite/17');

  await page.getByRole('heading', { level: 1 }).press('Space');

  await expect(page.getByTestId('count-value')).toHaveText('1');
});

test('Space counts while the text has focus', async ({ app, page }) => {
  await app.open('/recite/17');

  await getRecitedText(page).press('Space');

  await expect(page.getByTestId('count-value')).toHaveText('1');
});

test('the text keeps focus from one item to the next', async ({ app, page }) => {
  await app.open('/recite/17');

  await getRecitedText(page).press('ArrowRight');

  await expect(page.getByTestId('recite-position')).toHaveText('2 of 5');
  await expect(getRecitedText(page)).toBeFocused();
});

test('the next item starts at the top, wherever the previous one was scrolled', async ({
  app,
  page,
}) => {
  await app.open('/recite/28');
  const getTextTop = async () => (await getRecitedText(page).boundingBox())!.y;
  const initialTop = await getTextTop();
  await getRecitedText(page).evaluate((element) => element.scrollIntoView({ block: 'end' }));
  expect(await getTextTop()).toBeLessThan(initialTop);

  await app.getButton('Skip').click();

  await expect.poll(getTextTop).toBe(initialTop);
});

test('counting announces nothing', async ({ app, page }) => {
  await app.open('/recite/17');

  await tapCountPad(page, 2);

  await expect(page.getByTestId('count-value')).toHaveText('2');
  const liveRegions = page.locator('[aria-live], [role=alert], [role=status], [role=log]');
  expect(await liveRegions.allTextContents()).toEqual(['']);
  await expect(page.getByTestId('count-pad')).toHaveAccessibleName('Count one');
});

test('a completion is announced, and then the next item in Arabic', async ({ app, page }) => {
  await app.open('/recite/17');

  await tapCountPad(page, 3);

  const announcements = page.getByRole('log').locator('div');
  await expect(announcements).toHaveText(['Completed', /^Next, once/, getBookItem(341).textAr]);
  await expect(announcements.last()).toHaveAttribute('lang', 'ar');
});
