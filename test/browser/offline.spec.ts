// Needs the service worker, which only `npm run build:web` adds.
import type { Page } from '@playwright/test';

import { test as base, expect } from '../support/browser-test';
import { tapCountPad } from '../support/counting';
import { Deployment } from '../support/deployment';
import { listRoutePaths } from '../support/route-paths';

const test = base.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  async deployment({}, provide, testInfo) {
    const deployment = await Deployment.create(testInfo.outputPath('site'));
    await provide(deployment);
    deployment.server.stop();
  },
  baseURL: ({ deployment }, provide) => provide(deployment.server.url),
});

test.use({ serviceWorkers: 'allow' });

async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

async function disconnectNetwork(page: Page, deployment: Deployment) {
  await waitForServiceWorker(page);
  deployment.server.stop();
  await page.context().setOffline(true);
}

async function installUpdate(page: Page, deployment: Deployment) {
  await waitForServiceWorker(page);
  deployment.publishVersion('v2');
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const takeover = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
    await (await serviceWorker.ready).update();
    await takeover;
  });
}

function listCachedScripts(page: Page) {
  return page.evaluate(async () => {
    const [cacheName] = await caches.keys();
    const requests = await (await caches.open(cacheName!)).keys();
    const paths = requests.map(({ url }) => new URL(url).pathname);
    return paths.filter((path) => path.endsWith('.js')).sort();
  });
}

test.describe('after one visit, with no network', () => {
  test('a restart keeps the count', async ({ app, page, deployment }) => {
    await app.open('/counter');
    await disconnectNetwork(page, deployment);
    await tapCountPad(page, 3);
    await expect(page.getByTestId('count-value')).toHaveText('3');

    await app.restart();

    await expect(page.getByTestId('count-value')).toHaveText('3');
  });

  test('every screen opens without a failed request', async ({ app, page, deployment }) => {
    test.slow();
    await app.open();
    await disconnectNetwork(page, deployment);
    const failedUrls: string[] = [];
    page.on('requestfailed', (request) => {
      // Opening the next screen aborts the requests of the previous one.
      if (request.failure()?.errorText !== 'net::ERR_ABORTED') failedUrls.push(request.url());
    });

    for (const path of listRoutePaths()) await app.open(path.replace('[id]', '1'));

    expect(failedUrls).toEqual([]);
  });

  test('every lazy chunk, font and sound loads', async ({ app, page, deployment }) => {
    await app.open();
    await disconnectNetwork(page, deployment);
    const paths = deployment.listBundledPaths();

    const statuses = await page.evaluate(
      (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).status)),
      paths,
    );

    expect(paths).toContainEqual(expect.stringMatching(/Amiri.*\.ttf$/));
    expect(statuses).toEqual(paths.map(() => 200));
  });
});

test.describe('a new version', () => {
  test('lets a recitation go on, and starts with its count', async ({ app, page, deployment }) => {
    const newScripts = page.locator('script[src$=".v2.js"]');
    await app.open('/recite/17');
    await tapCountPad(page, 1);

    await installUpdate(page, deployment);
    await tapCountPad(page, 1);
    await expect(page.getByTestId('count-value')).toHaveText('2');
    await expect(newScripts).toHaveCount(0);
    await disconnectNetwork(page, deployment);
    await app.restart();

    await expect(newScripts).not.toHaveCount(0);
    await expect(page.getByTestId('count-value')).toHaveText('2');
  });

  test('leaves an open page the lazy chunks of its own version', async ({
    app,
    page,
    deployment,
  }) => {
    await app.open('/settings');
    await installUpdate(page, deployment);

    await app.getButton('Pronunciation key').click();

    await expect(page.getByRole('dialog', { name: 'Pronunciation key' })).toBeVisible();
  });

  test("deletes the old version's files at the next launch", async ({
    app,
    page,
    context,
    deployment,
  }) => {
    await app.open();
    await installUpdate(page, deployment);
    await page.close();

    const nextPage = await context.newPage();
    await nextPage.goto('/');

    const publishedScripts = deployment.listBundledPaths().filter((path) => path.endsWith('.js'));
    await expect.poll(() => listCachedScripts(nextPage)).toEqual(publishedScripts.sort());
  });
});

test("a tap on the service worker's notification opens its chapter", async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await waitForServiceWorker(page);

  // A test cannot tap the system's notification, so it dispatches the event.
  await context.serviceWorkers()[0]!.evaluate(() => {
    const data = { payload: { reminderId: 'r_7', chapterId: 27 }, path: '/chapter/27' };
    const event = Object.assign(new Event('notificationclick'), {
      notification: { data, close() {} },
      // focus() rejects without a real tap.
      waitUntil: (promise: Promise<void>) => promise.catch(() => {}),
    });
    dispatchEvent(event);
  });

  await expect(page).toHaveURL(/\/chapter\/27/);
});
