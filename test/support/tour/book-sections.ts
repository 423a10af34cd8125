import { defineStop, type TourSection } from './tour-section';

export const READING_SECTION: TourSection = {
  name: 'reading',
  stops: [
    defineStop('a bad link, which leads to the Index', '/+not-found', async ({ app, page }) => {
      await app.open('/no-such-page');
      await page.getByTestId('due-set').waitFor();
    }),
    defineStop('a topic', '/', (driver) => driver.clickControl('Travel', 'radio')),
    defineStop('no search results', '/', async (driver) => {
      await driver.fillSearch('zzzzqq');
      await driver.getControl('Clear search').waitFor();
    }),
    defineStop('search results', '/', async (driver) => {
      await driver.fillSearch('الكرسي');
      await driver.page.getByTestId('search-match').first().waitFor();
    }),
    defineStop('a chapter with occasions', '/chapter/[id]', async (driver) => {
      await driver.clickTestId('chapter-25');
      await driver.getControl('Recite').waitFor();
    }),
    defineStop('a chapter with the font size slider', '/chapter/[id]', async (driver) => {
      await driver.app.open('/chapter/117');
      await driver.clickControl('Text size');
    }),
    defineStop("an item's menu", '/chapter/[id]', async (driver) => {
      await driver.clickControl('More');
      await driver.waitForDialog('More');
    }),
    defineStop('a toast', '/chapter/[id]', async (driver) => {
      await driver.clickControl('Add to my daily set');
      await driver.waitForText('Added to your daily set');
    }),
    defineStop('a picture', '/share-picture', async (driver) => {
      await driver.clickControl('More');
      await driver.clickControl('Share as a picture');
      await driver.getControl('Share picture').click({ trial: true });
    }),
    defineStop('an item too long for a picture', '/share-picture', async (driver) => {
      await driver.app.open('/share-picture?item=1101');
      await driver.waitForText('Too long for a picture');
    }),
  ],
};

export const COUNTING_SECTION: TourSection = {
  name: 'counting',
  stops: [
    defineStop('the free counter', '/counter', ({ app }) => app.open('/counter')),
    defineStop('the target sheet with an error', '/counter', async (driver) => {
      await driver.clickTestId('edit-target');
      await driver.waitForDialog('Change the target');
      await driver.getControl('Target', 'textbox').fill('0');
      await driver.clickControl('Save');
      await driver.page.getByRole('alert').waitFor();
    }),
    defineStop('the reset confirmation', '/counter', async (driver) => {
      await driver.closeDialog();
      await driver.clickControl('Reset');
      await driver.waitForDialog('Reset the count to zero?');
    }),
    defineStop("an item's counter", '/counter', ({ app }) => app.open('/counter?item=751')),
    defineStop('guidance in a recitation', '/recite/[id]', ({ app }) => app.open('/recite/31')),
    defineStop('a recitation with occasions', '/recite/[id]', ({ app }) => app.open('/recite/25')),
    defineStop('the restart confirmation', '/recite/[id]', async (driver) => {
      await driver.clickControl('Start again');
      await driver.waitForDialog('Start again?');
    }),
    defineStop('a recitation with a long title', '/recite/[id]', ({ app }) =>
      app.open('/recite/117'),
    ),
    defineStop('unfinished items', '/recite/[id]', async (driver) => {
      await driver.clickControl('Skip');
      await driver.page.getByTestId(/^unfinished-/).waitFor();
    }),
    defineStop('a completed set', '/recite/[id]', async (driver) => {
      await driver.clickControl('Previous');
      await driver.clickTestId('count-pad');
      await driver.getControl('Set completed', 'heading').waitFor();
    }),
  ],
};
