import type { Page } from '@playwright/test';

import { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/browser-test';
import {
  JOURNAL_KEY,
  setDatabaseUnreadable,
  setStorageFull,
  waitForCheckpoint,
} from '../support/storage-faults';

const OPEN_FAILURE_TITLE = 'Your saved data could not be opened';
const OTHER_TAB_TITLE = 'The app is open in another tab';

async function tapCounter(page: Page, expectedCount: number) {
  await page.getByTestId('count-pad').click();
  await expect(page.getByTestId('count-value')).toHaveText(String(expectedCount));
}

test.describe('while storage is full', () => {
  test.use({ expectedConsoleError: /Failed to save/ });

  test('a tap is reported and not counted, and counting resumes later', async ({ app, page }) => {
    await app.open('/counter');
    await tapCounter(page, 1);
    const freeStorage = await setStorageFull(page);

    await page.getByTestId('count-pad').click();

    await expect(page.getByTestId('toast')).toContainText('could not be saved');
    await expect(page.getByTestId('count-value')).toHaveText('1');
    await freeStorage();
    await tapCounter(page, 2);
    await app.restart();
    await expect(page.getByTestId('count-value')).toHaveText('2');
  });

  test('no control of a chapter shows its write as saved', async ({ app, page }) => {
    await app.open('/chapter/2');
    await setStorageFull(page);

    for (const testId of ['star-51', 'count-51', 'pin-chapter']) {
      const control = page.getByTestId(testId);
      const initialState = await control.ariaSnapshot();
      await control.click();
      await expect(page.getByTestId('toast')).toContainText('could not be saved');
      expect(await control.ariaSnapshot()).toBe(initialState);
      await app.getButton('Dismiss').click();
    }

    expect(await app.getVibrationPulses()).toEqual([]);
  });
});

test.describe('when the database will not open', () => {
  test.use({ expectedConsoleError: /Failed to load database|database is not open/ });

  test('nothing is erased, and "Try again" opens it', async ({ app, page }) => {
    await app.open('/counter');
    await tapCounter(page, 1);
    await waitForCheckpoint(page);
    const repairDatabase = await setDatabaseUnreadable(page);
    await app.restart();
    await expect(app.getText(OPEN_FAILURE_TITLE)).toBeVisible();

    await app.getButton('Try again').click();
    await expect(page.getByRole('alert')).toContainText('It still will not open');
    await repairDatabase();
    await app.getButton('Try again').click();

    await tapCounter(page, 2);
  });

  test('the book can be read, and saving works after a retry', async ({ app, page }) => {
    const repairDatabase = await setDatabaseUnreadable(page);
    await app.open('/');

    await app.getButton('Read the book').click();
    await page.getByTestId('chapter-2').click();
    await page.getByTestId('count-51').click();
    await expect(page.getByTestId('toast')).toContainText('could not be saved');

    await app.getButton('Dismiss').click();
    await app.getButton('Back').click();
    await repairDatabase();
    await app.getButton('Try again').click();
    await expect(page.getByText(OPEN_FAILURE_TITLE)).toBeHidden();
    await page.getByTestId('chapter-2').click();
    await page.getByTestId('count-51').click();
    await expect(page.getByTestId('count-51')).toHaveText('Done');
  });

  test('an empty backup cannot be exported', async ({ app, page }) => {
    await setDatabaseUnreadable(page);
    await app.open('/settings');

    await app.getButton('Read the book').click();

    await expect(page.getByTestId('backup-export')).toBeDisabled();
  });
});

test.describe(() => {
  test.use({ expectedConsoleError: /SecurityError|site data/ });

  test('blocked site data is not mistaken for another tab', async ({ app, page }) => {
    await page.addInitScript(() => {
      navigator.locks.request = () =>
        Promise.reject(new DOMException('Access to site data is denied', 'SecurityError'));
    });

    await app.open('/');

    await expect(app.getButton('Read the book')).toBeVisible();
  });
});

test.describe(() => {
  test.use({ expectedConsoleError: /SyntaxError/ });

  test('a corrupt journal leaves the saved rows usable', async ({ app, page }) => {
    await app.open('/counter');
    await tapCounter(page, 1);
    await waitForCheckpoint(page);
    await page.evaluate((key) => localStorage.setItem(key, '{"counter_sess'), JOURNAL_KEY);

    await app.restart();

    await tapCounter(page, 2);
  });
});

test('each of two tabs can take over, and no tap is lost', async ({ app, page, context }) => {
  await app.open('/counter');
  await tapCounter(page, 1);
  const secondApp = await AppDriver.create(await context.newPage());
  await secondApp.open('/counter');
  await expect(secondApp.getText(OTHER_TAB_TITLE)).toBeVisible();
  await tapCounter(page, 2);

  await secondApp.getButton('Use it here').click();
  await expect(app.getText(OTHER_TAB_TITLE)).toBeVisible();
  await tapCounter(secondApp.page, 3);
  await app.getButton('Use it here').click();
  await expect(secondApp.getText(OTHER_TAB_TITLE)).toBeVisible();
  await tapCounter(page, 4);

  await secondApp.page.close();
  await app.restart();
  await expect(page.getByTestId('count-value')).toHaveText('4');
});

test('a bad link or an unknown id leads to the Index', async ({ app, page }) => {
  const paths = [
    '/no/such/page',
    '/_sitemap',
    '/chapter/133',
    '/chapter/%E0%A4',
    '/chapter/27?item=9991',
    '/counter?item=abc',
    '/recite/0',
    '/my-supplications/5',
    '/share-picture?item=9991',
  ];

  for (const path of paths) {
    await app.open(path);
    await expect(page.getByTestId('search-input'), path).toBeVisible();
    await expect(page, path).toHaveURL('/');
  }
});

test.describe('when a screen throws', () => {
  test.use({ expectedConsoleError: /ERR_FAILED|Loading module/ });

  const LAZY_CHUNKS = '**/_expo/static/js/**';

  test.beforeEach(async ({ app, page }) => {
    await app.open('/counter');
    await page.route(LAZY_CHUNKS, (route) => route.abort());
    await page.getByTestId('edit-target').click();
    await expect(app.getText('This page could not be shown')).toBeVisible();
  });

  test('the other screens keep working', async ({ app, page }) => {
    await app.getButton('Go to the Index').click();
    await page.getByTestId('chapter-2').click();
    await page.getByTestId('count-51').click();

    await expect(page.getByTestId('count-51')).toHaveText('Done');
  });

  test('"Try again" recovers it once the cause is gone', async ({ app, page }) => {
    await page.unroute(LAZY_CHUNKS);

    await app.getButton('Try again').click();
    await page.getByTestId('edit-target').click();

    await expect(page.getByRole('dialog')).toBeVisible();
  });
});

test('a later start reads the book from its tables', async ({ app, page }) => {
  const assetRequests: string[] = [];
  page.on('request', (request) => {
    if (/\/book-\w+\.js$/.test(request.url())) assetRequests.push(request.url());
  });
  await app.open('/counter');
  // The book's save is requested before this tap's, so it has finished by the checkpoint.
  await tapCounter(page, 1);
  await waitForCheckpoint(page);

  await app.open('/chapter/27');

  await expect(page.getByTestId('item-751')).toBeVisible();
  expect(assetRequests).toHaveLength(1);
});
