import type { Page } from '@playwright/test';

import { LANGUAGES } from '@/domain/language';

import {
  listAxeViolations,
  listControlFaults,
  listUnmarkedArabic,
} from '../../support/accessibility-audit';
import { expect, test } from '../../support/browser-test';
import { listRoutePaths } from '../../support/route-paths';
import { TOUR } from '../../support/tour/tour';
import { TourDriver } from '../../support/tour/tour-driver';
import { LOCALES } from '../../support/translate';

async function waitForRoute(page: Page, route: string) {
  const pathPattern = route === '/+not-found' ? '/' : route.replace('[id]', '\\d+');
  await expect(page).toHaveURL(({ pathname }) => new RegExp(`^${pathPattern}$`).test(pathname));
  await page.locator('h1:visible').waitFor();
}

async function auditStop({ page, language }: TourDriver, stopName: string) {
  // Starting in the previous stop's last scheme saves one render of the whole app.
  const isDark = await page.evaluate(() => document.documentElement.dataset.scheme === 'dark');
  const colorSchemes = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      (scheme) => document.documentElement.dataset.scheme === scheme,
      colorScheme,
    );
    expect.soft(await listAxeViolations(page), `${stopName}: axe, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await listControlFaults(page, language), `${stopName}: controls`).toEqual([]);
  expect.soft(await listUnmarkedArabic(page), `${stopName}: unmarked Arabic`).toEqual([]);
}

// axe would measure the contrast of a toast that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' }, permissions: [] });

test('the tour has a stop on every route', () => {
  const visitedRoutes = TOUR.flatMap(({ stops }) => stops.map(({ route }) => route));

  expect(new Set(visitedRoutes)).toEqual(new Set(listRoutePaths()));
});

for (const language of LANGUAGES) {
  for (const { name, entry = 'production', expectedConsoleError = null, stops } of TOUR) {
    test.describe(`${name}, in language ${language}`, () => {
      test.use({ locale: LOCALES[language], entry, expectedConsoleError });

      test('every stop is accessible and contacts no other origin', async ({
        app,
        context,
        baseURL,
      }) => {
        test.slow();
        const requestedOrigins = new Set();
        context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
        await app.setTime('2027-01-08T08:00:00Z');
        const driver = new TourDriver(app, language);

        for (const stop of stops) {
          await test.step(stop.name, async () => {
            await stop.open(driver);
            await waitForRoute(app.page, stop.route);
            await auditStop(driver, stop.name);
          });
        }

        expect([...requestedOrigins]).toEqual([new URL(baseURL!).origin]);
      });
    });
  }
}
