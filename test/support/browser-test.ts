import { test as base, expect } from '@playwright/test';

import { startStaticServer } from '../../scripts/browser/static-server';
import { AppDriver } from './app-driver';

const BUILD_DIRECTORIES = { production: 'dist', dev: 'dev/dist' };

const HARMLESS_MESSAGES = [
  // On a first visit WatermelonDB resets the new database, which waits for its own read to end.
  "Deleting database failed because it's blocked by another connection",
  // playwright.config.ts blocks service workers unless a test allows them.
  'Service Worker registration blocked by Playwright',
];

interface Fixtures {
  entry: keyof typeof BUILD_DIRECTORIES;
  /** Console errors and warnings fail the test, unless they match this pattern. */
  expectedConsoleError: RegExp | null;
  app: AppDriver;
}

export const test = base.extend<Fixtures>({
  entry: ['production', { option: true }],
  expectedConsoleError: [null, { option: true }],

  async baseURL({ entry }, provide) {
    const server = await startStaticServer(BUILD_DIRECTORIES[entry]);
    await provide(server.url);
    server.stop();
  },

  async app({ page, expectedConsoleError }, provide) {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(String(error)));
    page.on('console', (message) => {
      if (HARMLESS_MESSAGES.some((text) => message.text().startsWith(text))) return;
      if (['error', 'warning'].includes(message.type())) messages.push(message.text());
    });
    await provide(await AppDriver.create(page));
    expect(messages.filter((message) => !expectedConsoleError?.test(message))).toEqual([]);
  },
});

export { expect };
