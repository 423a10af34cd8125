import { expect, test } from '../support/browser-test';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

test('the production entry has no paywall, purchase rows or banner', async ({ app, page }) => {
  await app.open('/paywall?banner=sample');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Hisn al-Muslim');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(app.getButton('About')).toBeVisible();
  await expect(page.getByRole('button', { name: /Remove ads|Restore purchases/ })).toHaveCount(0);
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
});

test.describe('with the local store', () => {
  test.use({ entry: 'dev' });

  test('each plan shows its price and period', async ({ app, page }) => {
    await app.open('/paywall');
    await expect(page.getByRole('radio')).toHaveText([
      /Monthly\$0\.99.*every month/,
      /Annual\$5\.99.*every year/,
      /Lifetime\$14\.99One payment/,
    ]);
    await expect(app.getText(/renews automatically/)).toBeInViewport({ ratio: 1 });
  });

  test('the links open the addresses that Billing gives', async ({ app, page }) => {
    const openedUrls: string[] = [];
    await page.exposeFunction('open', (url: string) => openedUrls.push(url));
    await app.open('/paywall');
    for (const name of ['Terms of use', 'Privacy policy', 'Manage subscription']) {
      await page.getByRole('link', { name }).click();
    }
    await expect
      .poll(() => openedUrls.map((url) => new URL(url).pathname))
      .toEqual(['/terms', '/privacy', '/subscriptions']);
  });

  test('a subscription lasts until its expiry date', async ({ app }) => {
    await app.setTime('2027-01-08T08:00Z');
    await app.open('/paywall');
    await app.getButton('Subscribe').click();
    await expect(app.getText('Paid until 7 February 2027')).toBeVisible();
    await app.setTime('2027-02-08T08:00Z');
    await app.restart();
    await expect(app.getButton('Subscribe')).toBeVisible();
  });

  test('a cancelled purchase leaves the screen as it was', async ({ app, page }) => {
    await app.open('/paywall?store=cancel');
    await page.getByRole('radio', { name: 'Annual' }).click();
    const getScreenText = () => page.getByRole('main').innerText();
    const expectedText = await getScreenText();
    await app.getButton('Subscribe').click();
    await expect(app.getButton('Subscribe')).toBeEnabled();
    await expect(page.getByRole('radio', { name: 'Annual' })).toBeChecked();
    expect(await getScreenText()).toBe(expectedText);
  });

  test('a refused purchase shows the error', async ({ app }) => {
    await app.open('/paywall?store=refuse');
    await app.getButton('Subscribe').click();
    await expect(app.getText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });

  for (const { mode, expectedMessage } of [
    { mode: 'pending', expectedMessage: /payment is pending/ },
    { mode: 'late', expectedMessage: /Still waiting for the store/ },
  ]) {
    test(`a ${mode} purchase is explained, and counts once it succeeds`, async ({ app, page }) => {
      await page.clock.install({ time: '2027-01-08T08:00Z' });
      await app.open(`/paywall?store=${mode}`);
      await expect(app.getButton('Subscribe')).toBeVisible();
      await page.clock.pauseAt('2027-01-08T08:05Z');
      await app.getButton('Subscribe').click();
      await page.clock.runFor(11_000);
      await expect(app.getText(expectedMessage)).toBeVisible();
      await page.clock.runFor(5_000);
      await page.clock.resume();
      await expect(app.getText('Ads are removed')).toBeVisible();
    });
  }

  test('a store that hangs shows the error after ten seconds', async ({ app, page }) => {
    await page.clock.install();
    await app.open('/paywall?store=hang');
    await expect(page.getByRole('progressbar', { name: 'Contacting the store' })).toBeVisible();
    await page.clock.runFor(11_000);
    await expect(app.getText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });

  test('the paywall shows the error while offline, and recovers by itself', async ({
    app,
    context,
  }) => {
    await app.open('/paywall');
    await expect(app.getButton('Subscribe')).toBeVisible();
    await context.setOffline(true);
    await expect(app.getText(UNAVAILABLE_MESSAGE)).toBeVisible();
    await context.setOffline(false);
    await expect(app.getButton('Subscribe')).toBeVisible();
  });

  test('restoring with nothing owned says so', async ({ app, page }) => {
    await app.open('/settings');
    await app.getButton('Restore purchases').click();
    await expect(page.getByTestId('toast')).toContainText('No active purchase was found');
  });

  test('the banner collapses offline, with no reachability request', async ({
    app,
    page,
    context,
  }) => {
    const fetchedUrls: string[] = [];
    page.on('request', (request) => {
      if (request.method() === 'HEAD') fetchedUrls.push(request.url());
    });
    await app.open('/?banner=sample');
    await expect(page.getByTestId('ad-banner')).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByTestId('ad-banner')).toHaveCount(0);
    expect(fetchedUrls).toEqual([]);
  });
});
