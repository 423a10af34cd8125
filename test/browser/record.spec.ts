import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/browser-test';
import { tapCountPad } from '../support/counting';
import { book } from '../support/book';

const WAKING_ITEMS = book.items.filter(
  ({ chapterId, kind }) => chapterId === 1 && kind === 'recitation',
);

async function countItems(app: AppDriver, items: typeof WAKING_ITEMS) {
  for (const { id, repeat } of items) {
    await app.open(`/counter?item=${id}`);
    await tapCountPad(app.page, repeat);
    await expect(app.page.getByTestId('count-value')).toHaveText(String(repeat));
  }
}

test.beforeEach(({ app }) => app.setTime('2027-01-08T06:00Z'));

test('a new record says what will appear in it', async ({ app, page }) => {
  await app.open('/record');
  await expect(page.getByTestId('day-details')).toHaveText(
    'What you recite today will appear here.',
  );
  await expect(app.getButton('Previous month')).toBeDisabled();
});

test('Tab skips the days that are still to come', async ({ app, page }) => {
  await app.open('/record');

  await page.getByTestId('day-2027-01-08').press('Tab');

  await expect(page.getByRole('radiogroup').locator(':focus')).toHaveCount(0);
});

test('a finished set appears with today’s count', async ({ app, page }) => {
  await countItems(app, WAKING_ITEMS);
  await app.open('/record');
  await expect(page.getByTestId('today-count')).toHaveText('4');
  await expect(page.getByTestId('recorded-waking')).toContainText('Completed');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Friday 8 January. Sets completed: 1. Begun: 0.',
  );
});

test('a set begun over a year ago is reached by year, month and day', async ({ app, page }) => {
  await countItems(app, WAKING_ITEMS.slice(0, 1));
  await app.setTime('2028-02-10T12:00Z');
  await app.open('/record');
  await app.getButton('Previous year').click();
  await app.getButton('Previous month').click();
  await page.getByTestId('day-2027-01-08').click();
  await expect(page.getByTestId('recorded-waking')).toContainText('Begun');

  await app.getButton('Today').click();
  await expect(page.getByRole('heading', { name: 'February 2028' })).toBeVisible();
});

test('today turns at 03:00, not at midnight', async ({ app, page }) => {
  await app.setTime('2027-02-01T02:59Z');
  await app.open('/record');
  await expect(page.getByTestId('day-2027-01-31')).toBeChecked();
  await app.setTime('2027-02-01T03:00Z');
  await expect(async () => {
    await app.returnToForeground();
    expect(await page.getByTestId('day-2027-02-01').count()).toBe(1);
  }).toPass();
});
