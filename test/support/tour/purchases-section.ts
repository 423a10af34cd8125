import { defineStop, type TourSection } from './tour-section';

export const PURCHASES_SECTION: TourSection = {
  name: 'purchases',
  entry: 'dev',
  stops: [
    defineStop('an unavailable store', '/paywall', async (driver) => {
      await driver.app.open('/paywall?store=down');
      await driver.waitForText('Store unavailable, try later');
    }),
    defineStop('the Index with a banner', '/', async (driver) => {
      await driver.app.open('/?banner=sample');
      await driver.clickControl('Travel', 'radio');
      await driver.page.getByTestId('ad-banner').waitFor();
    }),
    defineStop('Settings with purchases', '/settings', ({ app }) => app.openTab('settings')),
    defineStop('the plans', '/paywall', async (driver) => {
      await driver.clickControl('Remove ads');
      await driver.getControl('Subscribe').waitFor();
    }),
    defineStop('an owned plan', '/paywall', async (driver) => {
      await driver.clickControl('Subscribe');
      await driver.getControl('Done').waitFor();
    }),
  ],
};
