import { SAMPLE_READER_DATA } from '../sample-reader-data';
import { defineStop, type TourSection } from './tour-section';

export const EMPTY_SECTION: TourSection = {
  name: 'a new reader',
  stops: [
    defineStop('no favourites', '/favourites', ({ app }) => app.open('/favourites')),
    defineStop('an empty daily set', '/my-set', (driver) => driver.clickControl('My daily set')),
    defineStop('no custom items', '/my-supplications', async (driver) => {
      await driver.clickControl('Back');
      await driver.clickControl('My supplications');
    }),
    defineStop('a new custom item with an error', '/my-supplications/new', async (driver) => {
      await driver.clickTestId('add-custom-item');
      await driver.clickTestId('save-custom-item');
      await driver.waitForText('Write the words of the supplication.');
    }),
    defineStop('the discard confirmation', '/my-supplications/new', async (driver) => {
      await driver.page.getByTestId('custom-text-input').fill('نص');
      await driver.clickControl('Close');
      await driver.waitForDialog('Discard what you typed?');
    }),
    defineStop('no reminders', '/reminders', async (driver) => {
      await driver.clickTestId('confirm-yes');
      await driver.clickControl('Back');
      await driver.app.openTab('reminders');
    }),
    defineStop('Settings', '/settings', ({ app }) => app.openTab('settings')),
    defineStop('the pronunciation key', '/settings', async (driver) => {
      await driver.clickControl('Pronunciation key');
      await driver.waitForDialog('Pronunciation key');
    }),
    defineStop('the restore confirmation', '/settings', async (driver) => {
      await driver.closeDialog();
      await driver.pickBackup(SAMPLE_READER_DATA);
      await driver.waitForDialog('Restore this backup?');
    }),
    defineStop('a rejected backup', '/settings', async (driver) => {
      await driver.closeDialog();
      await driver.pickBackupFile('{}');
      await driver.waitForText('Nothing was changed.');
    }),
    defineStop('About', '/about', (driver) => driver.clickControl('About')),
    defineStop('an empty record', '/record', async (driver) => {
      await driver.clickControl('Back');
      await driver.clickControl('Record');
    }),
    defineStop('prayer times with no location', '/prayer-times', async (driver) => {
      await driver.clickControl('Back');
      await driver.clickControl('Prayer times');
    }),
    defineStop('cities after a refused location', '/prayer-times/location', async (driver) => {
      await driver.clickTestId('locate-device');
      await driver.page.getByTestId('city-row').first().waitFor();
    }),
    defineStop('no matching city', '/prayer-times/location', async (driver) => {
      await driver.fillSearch('zzzzqq');
      await driver.waitForText('No city found');
    }),
  ],
};
