import { AppDriver } from '../app-driver';
import { setDatabaseUnreadable, setStorageFull } from '../storage-faults';
import { defineStop, type TourSection } from './tour-section';

export const FAILURES_SECTION: TourSection = {
  name: 'failures',
  expectedConsoleError: /Failed to (save|load)|database is not open|Loading module/,
  stops: [
    defineStop('an error toast', '/counter', async (driver) => {
      await driver.app.open('/counter');
      const freeStorage = await setStorageFull(driver.page);
      await driver.clickTestId('count-pad');
      await driver.getControl('Dismiss').waitFor();
      await freeStorage();
    }),
    defineStop('a screen that throws', '/counter', async (driver) => {
      await driver.clickControl('Dismiss');
      await driver.page.route('**/*.js', (route) => route.abort());
      await driver.clickTestId('edit-target');
      await driver.waitForText('This page could not be shown');
      await driver.page.unroute('**/*.js');
    }),
    defineStop('a takeover by another tab', '/counter', async (driver) => {
      const secondApp = await AppDriver.create(await driver.page.context().newPage());
      await secondApp.open('/counter');
      await secondApp.page.getByRole('button').click();
      await driver.waitForText('The app is open in another tab');
      await secondApp.page.close();
    }),
    defineStop('a database that will not open', '/favourites', async (driver) => {
      await setDatabaseUnreadable(driver.page);
      await driver.app.open('/favourites');
      await driver.clickControl('Try again');
      await driver.page.getByRole('alert').waitFor();
    }),
    defineStop('the read-only notice', '/favourites', async (driver) => {
      await driver.clickControl('Read the book');
      await driver.page.getByRole('tablist').waitFor();
    }),
  ],
};
