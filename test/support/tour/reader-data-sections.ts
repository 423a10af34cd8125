import type { ReaderData } from '@/domain/backup/backup';

import { SAMPLE_CUSTOM_ITEM, SAMPLE_READER_DATA } from '../sample-reader-data';
import { defineStop, type TourSection } from './tour-section';

// The reader's own labels are Arabic, so that a name without Arabic is always an untranslated one.
const READER_DATA: ReaderData = {
  ...SAMPLE_READER_DATA,
  settings: {},
  customItems: [{ ...SAMPLE_CUSTOM_ITEM, title: 'للوالدين' }],
  reminders: SAMPLE_READER_DATA.reminders.map((reminder) => ({
    ...reminder,
    label: reminder.opensPersonalSet ? 'وردي' : 'قبل العمل',
  })),
};

export const COLLECTIONS_SECTION: TourSection = {
  name: "the reader's collections",
  stops: [
    defineStop('the Index with a pinned chapter', '/', async (driver) => {
      await driver.restoreBackup(READER_DATA);
      await driver.app.openTab('index');
      await driver.waitForText('Pinned');
    }),
    defineStop('favourites', '/favourites', ({ app }) => app.openTab('favourites')),
    defineStop('the daily set', '/my-set', (driver) => driver.clickControl('My daily set')),
    defineStop('the repeat sheet', '/my-set', async (driver) => {
      await driver.clickTestId('set-repeat-911');
      await driver.waitForDialog('Change the count');
    }),
    defineStop('reordering', '/my-set/reorder', async (driver) => {
      await driver.closeDialog();
      await driver.clickTestId('reorder-set');
    }),
    defineStop('the item picker', '/my-set/add', async (driver) => {
      await driver.clickControl('Back');
      await driver.clickTestId('add-to-set');
    }),
    defineStop('the item picker with no results', '/my-set/add', async (driver) => {
      await driver.fillSearch('zzzzqq');
      await driver.getControl('Clear search').waitFor();
    }),
    defineStop('custom items', '/my-supplications', ({ app }) => app.open('/my-supplications')),
    defineStop('a custom item', '/my-supplications/[id]', (driver) =>
      driver.clickTestId(`custom-item-${SAMPLE_CUSTOM_ITEM.id}`),
    ),
    defineStop('the custom item editor', '/my-supplications/edit', (driver) =>
      driver.clickControl('Edit'),
    ),
    defineStop(
      'the custom item deletion confirmation',
      '/my-supplications/[id]',
      async (driver) => {
        await driver.clickControl('Close');
        await driver.clickControl('Delete');
        await driver.waitForDialog('Delete this supplication?');
      },
    ),
    defineStop('a toast with Undo', '/my-supplications', async (driver) => {
      await driver.clickTestId('confirm-yes');
      await driver.getControl('Undo').waitFor();
    }),
  ],
};

export const SCHEDULE_SECTION: TourSection = {
  name: "the reader's schedule",
  stops: [
    defineStop('the record', '/record', async (driver) => {
      await driver.restoreBackup(READER_DATA);
      await driver.clickControl('Record');
    }),
    defineStop('prayer times', '/prayer-times', async (driver) => {
      await driver.clickControl('Back');
      await driver.clickControl('Prayer times');
    }),
    defineStop('the method sheet', '/prayer-times', async (driver) => {
      await driver.clickTestId('calculation-method');
      await driver.waitForDialog('Calculation method');
    }),
    defineStop('the offsets sheet', '/prayer-times', async (driver) => {
      await driver.closeDialog();
      await driver.clickTestId('adjust-times');
      await driver.waitForDialog('Adjust times');
    }),
    defineStop('the location removal confirmation', '/prayer-times', async (driver) => {
      await driver.closeDialog();
      await driver.clickControl('Remove place');
      await driver.waitForDialog('Remove this place?');
    }),
    defineStop('reminders', '/reminders', async (driver) => {
      await driver.closeDialog();
      await driver.clickControl('Back');
      await driver.app.openTab('reminders');
    }),
    defineStop('a reminder that follows a prayer', '/reminders', async (driver) => {
      await driver.page.getByRole('button', { name: /^وردي/ }).click();
      await driver.waitForDialog('Edit reminder');
    }),
    defineStop('the reminder deletion confirmation', '/reminders', async (driver) => {
      await driver.clickControl('Delete');
      await driver.waitForDialog('Delete this reminder?');
    }),
    defineStop('a new reminder with errors', '/reminders', async (driver) => {
      await driver.clickTestId('confirm-yes');
      await driver.clickTestId('reminder-add');
      await driver.waitForDialog('New reminder');
      await driver.clickControl('Daily', 'checkbox');
      await driver.clickTestId('reminder-save');
      await driver.waitForText('Check the fields marked above.');
    }),
    defineStop('the chapter picker', '/reminders', async (driver) => {
      await driver.clickTestId('reminder-link');
      await driver.waitForDialog('Choose a chapter');
    }),
    defineStop('the reminder discard confirmation', '/reminders', async (driver) => {
      await driver.clickTestId('link-chapter-1');
      await driver.clickControl('Close');
      await driver.waitForDialog('Discard your changes?');
    }),
  ],
};
