import type { Page } from '@playwright/test';

import { PALETTES } from '@/ui/tokens';

import { book } from '../support/book';
import { expect, test } from '../support/browser-test';
import { addCustomItem, expectRowIds } from '../support/collection-steps';
import { convertToRgb } from '../support/colors';

const CHAPTER_IDS = book.chapters.map(({ id }) => id);

function getRows(page: Page) {
  return page.getByTestId(/^chapter-\d+$/);
}

/** "No results" appears only once indexing has finished, after which rows no longer move. */
async function waitForFullIndex(page: Page) {
  await page.getByTestId('search-input').fill('zzzz');
  await page.getByRole('heading', { name: 'No results' }).waitFor();
}

/** Results are mounted only as the list is scrolled. */
async function scrollToRow(page: Page, index: number) {
  await expect(async () => {
    await getRows(page)
      .last()
      .evaluate((row) => row.scrollIntoView());
    expect(await getRows(page).count()).toBeGreaterThan(index);
  }).toPass({ intervals: [100], timeout: 10_000 });
  await getRows(page).nth(index).scrollIntoViewIfNeeded();
}

test.beforeEach(({ app }) => app.open());

test('lists every chapter in the printed order, with its number, title and item count', async ({
  app,
  page,
}) => {
  await expectRowIds(app, 'chapter', CHAPTER_IDS);
  await expect(page.getByTestId('chapter-1')).toHaveAccessibleName('1 Waking up 4 items');
});

test('a topic filters the list until All is chosen', async ({ app, page }) => {
  const hajjIds = book.chapters.filter(({ topics }) => topics.includes('hajj')).map(({ id }) => id);
  await page.getByRole('radio', { name: 'Hajj and Umrah' }).click();
  await expectRowIds(app, 'chapter', hajjIds);

  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(getRows(page)).toHaveCount(132);
});

test('typing keeps every letter and the focus, from the list to "No results"', async ({
  app,
  page,
}) => {
  const input = page.getByTestId('search-input');
  await input.click();
  await page.keyboard.type('dua for zzzz');
  await expect(app.getText('No results')).toBeVisible();
  await expect(input).toHaveValue('dua for zzzz');
  await expect(input).toBeFocused();
});

test('typing on in scrolled results returns to the top and keeps the focus', async ({ page }) => {
  await waitForFullIndex(page);
  await page.getByTestId('search-input').fill('praye');
  await scrollToRow(page, 12);
  await expect(getRows(page).first()).not.toBeInViewport();

  await page.keyboard.type('r');
  await expect(getRows(page).first()).toBeInViewport();
  await expect(page.getByTestId('search-input')).toBeFocused();
});

test('results fill the screen before any scroll', async ({ page }) => {
  await waitForFullIndex(page);

  await page.getByTestId('search-input').fill('when');

  const lastRow = (await getRows(page).last().boundingBox())!;
  const tabBar = (await page.getByRole('tablist').boundingBox())!;
  expect(lastRow.y + lastRow.height).toBeGreaterThanOrEqual(tabBar.y);
});

test('scrolling reaches every result', async ({ page }) => {
  await waitForFullIndex(page);
  await page.getByTestId('search-input').fill('allah');
  const announcement = page.getByRole('log').getByText(/^[1-9]\d+ results$/);
  const resultCount = parseInt((await announcement.textContent())!);

  await scrollToRow(page, resultCount - 1);

  await expect(getRows(page)).toHaveCount(resultCount);
});

test('a pressed row is tinted', async ({ page }) => {
  const row = page.getByTestId('chapter-1');
  await row.hover();

  await page.mouse.down();

  await expect(row).toHaveCSS('background-color', convertToRgb(PALETTES.light.wash));
});

test('a result shows why it matched, with whole words highlighted', async ({ page }) => {
  await page.getByTestId('search-input').fill('خلقتني وانا عب');
  const row = page.getByTestId('chapter-27');
  await expect(row).toContainText('In the text:');
  await expect(row.getByTestId('search-match')).toHaveText('خلقتني وأنا عبدك،');
});

test('a result opens its chapter at the matching item', async ({ page }) => {
  await page.getByTestId('search-input').fill('sayyidul istighfar');
  await page.getByTestId('chapter-27').filter({ hasText: 'Includes:' }).click();
  await expect(page.getByTestId('item-791')).toBeInViewport();
});

test('a search for the evening opens the evening view in the morning', async ({ app, page }) => {
  await app.setTime('2027-01-08T08:00:00Z');
  await page.getByTestId('search-input').fill('اذكار المساء');
  await page.getByTestId('chapter-27').click();
  await expect(page.getByTestId('item-772')).toBeVisible();
});

for (const query of ['', 'prayer']) {
  test(`going back keeps the query "${query}" and the scroll position`, async ({ app, page }) => {
    const input = page.getByTestId('search-input');
    await waitForFullIndex(page);
    await input.fill(query);
    await scrollToRow(page, 14);
    const row = page.getByTestId((await getRows(page).nth(14).getAttribute('data-testid'))!);
    const expectedBox = await row.boundingBox();

    await row.click();
    await app.getButton('Back').click();
    await expect(input).toHaveValue(query);
    await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
  });
}

test('the browser’s own Back keeps the query', async ({ app, page }) => {
  await page.getByTestId('search-input').fill('travel');
  await page.getByTestId('chapter-96').click();
  await expect(app.getButton('Recite')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('searchbox')).toHaveValue('travel');
});

test('a change of theme reaches the hidden Index, which keeps its scroll position', async ({
  page,
}) => {
  const title = page.getByTestId('chapter-60').getByText(book.chapters[59]!.titleEn);
  await title.scrollIntoViewIfNeeded();
  const expectedBox = await title.boundingBox();

  await page.getByTestId('tab-settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByTestId('tab-index').click();

  await expect(title).toHaveCSS('color', convertToRgb(PALETTES.dark.ink));
  expect(await title.boundingBox()).toEqual(expectedBox);
});

test('the free counter is one tap away', async ({ app, page }) => {
  await app.getButton('Counter').click();
  await expect(page.getByTestId('count-pad')).toBeVisible();
});

test('a pinned chapter is listed first, and keeps its printed position', async ({ app, page }) => {
  await page.getByTestId('chapter-6').click();
  await app.getButton('Pin to the Index').click();
  await app.getButton('Back').click();
  await expect(app.getText('Pinned')).toBeVisible();
  await expectRowIds(app, 'chapter', [6, ...CHAPTER_IDS]);
});

test('a custom item is found, marked as the reader’s, and opened', async ({ app, page }) => {
  const itemId = await addCustomItem(app, { text: 'نص للتجربة', title: 'Zanzibar' });
  await app.open();
  await page.getByTestId('search-input').fill('zanzibar');
  const row = page.getByTestId(`custom-result-${itemId}`);
  await expect(row).toContainText('My supplication');
  await row.click();
  await expect(page.getByTestId(`item-${itemId}`)).toBeVisible();
});
