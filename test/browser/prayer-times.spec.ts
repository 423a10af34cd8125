import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/browser-test';

async function chooseCity({ page }: AppDriver, query: string, cityName: string) {
  await page.getByRole('searchbox').fill(query);
  await page.getByTestId('city-row').filter({ hasText: cityName }).first().click();
  await page.getByRole('heading', { name: cityName }).waitFor();
}

async function openWithCity(app: AppDriver, cityName: string) {
  await app.open('/prayer-times/location');
  await chooseCity(app, cityName, cityName);
}

test.use({ locale: 'en-US', timezoneId: 'Asia/Riyadh', permissions: [] });
test.beforeEach(({ app }) => app.setTime('2016-01-05T13:00+03:00'));

test('shows times only once a city is chosen, and again after a restart', async ({ app, page }) => {
  await app.open('/prayer-times');
  await expect(page.getByRole('main')).not.toContainText(/\d:\d\d/);
  await app.getButton('Choose a city').click();
  await chooseCity(app, 'mecca', 'Makkah');
  await app.restart();
  await expect(page.getByTestId('time-fajr')).toContainText('5:38 am');
  await expect(page.getByRole('listitem', { name: 'Next prayer: Asr, 3:31 pm' })).toBeVisible();
});

test('refused location leads to the city list', async ({ app, page }) => {
  await app.open('/prayer-times');
  await app.getButton('Use my location').click();
  await expect(page.getByTestId('locator-notice')).toContainText('no permission');
  await expect(page.getByTestId('city-row').first()).toContainText('Riyadh');
});

test('the method, Asr school and adjustments move the times', async ({ app, page }) => {
  await openWithCity(app, 'Makkah');
  await page.getByRole('radio', { name: 'Hanafi' }).click();
  await expect(page.getByTestId('time-asr')).toContainText(/4:1\d\spm/);

  await page.getByTestId('adjust-times').click();
  await app.getButton('Make Maghrib a minute later').click({ clickCount: 3 });
  await expect(page.getByTestId('offset-maghrib')).toContainText('3 minutes later');
  await app.getButton('Close').click();
  await expect(page.getByTestId('time-maghrib')).toContainText('5:55 pm');

  await page.getByTestId('calculation-method').click();
  await page.getByRole('radio', { name: 'North America' }).click();
  await expect(page.getByTestId('time-fajr')).toContainText(/5:5\d\sam/);
});

test('polar night states the fallback instead of times', async ({ app, page }) => {
  await openWithCity(app, 'Tromsø');
  await expect(page.getByTestId('fallback-notice')).toContainText('fixed clock hours');
  await expect(page.getByRole('main')).not.toContainText(/\d:\d\d/);
});

test('a place in another time zone shows a notice until it is updated', async ({ app, page }) => {
  await openWithCity(app, 'London');
  await app.getButton('Update place').click();
  await chooseCity(app, 'doha', 'Doha');
  await expect(page.getByTestId('time-zone-notice')).toBeHidden();
});

test('removing the place returns to the prompt', async ({ app, page }) => {
  await openWithCity(app, 'Makkah');
  await app.getButton('Remove place').click();
  await page.getByTestId('confirm-yes').click();
  await expect(app.getButton('Use my location')).toBeVisible();
});

test.describe('with location permission', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 21.427, longitude: 39.829 } });

  test('the position gives times with no request to another host', async ({
    app,
    page,
    baseURL,
  }) => {
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await app.open('/prayer-times');
    await app.getButton('Use my location').click();
    await expect(page.getByTestId('time-isha')).toContainText('7:22 pm');
    expect([...origins]).toEqual([new URL(baseURL!).origin]);
  });
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test('a city is found and shown by its Arabic name', async ({ app, page }) => {
    await app.open('/prayer-times/location');
    await chooseCity(app, 'مكه', 'مكة المكرمة');
    await expect(page.getByTestId('time-fajr')).toContainText('٥:٣٨');
  });
});
