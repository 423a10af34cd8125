import { book } from '../support/book';
import { expect, test } from '../support/browser-test';

test('Check 1: a fresh install has no favourites or reminders, and lists every chapter', async ({
  app,
  page,
}) => {
  await app.open();

  await app.openTab('favourites');
  await expect(app.getText('No favourites yet — tap the star on any supplication.')).toBeVisible();

  await app.openTab('reminders');
  await expect(app.getText('No reminders yet')).toBeVisible();

  await app.openTab('index');
  // The list is virtualised, so its rows are collected while scrolling.
  const listedIds = new Set<string | undefined>();
  const collectRows = async () => {
    const testIds = await page.getByTestId(/^chapter-\d+$/).evaluateAll((rows) => {
      rows.at(-1)?.scrollIntoView();
      return rows.map((row) => row.dataset.testid);
    });
    testIds.forEach((testId) => listedIds.add(testId));
    return listedIds;
  };
  const expectedIds = new Set(book.chapters.map(({ id }) => `chapter-${id}`));
  await expect.poll(collectRows, { intervals: [50], timeout: 30_000 }).toEqual(expectedIds);
});
