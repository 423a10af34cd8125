import { fireEvent, screen } from '@testing-library/react-native';
import { mock } from 'jest-mock-extended';

import { LANGUAGES } from '@/domain/language';
import type { Billing } from '@/domain/ports/billing';
import * as tables from '@/storage/reader-tables';
import type { Transaction } from '@/storage/transaction';

import { createReminder, LONDON_SETTINGS } from '../support/reminders';
import { renderApp } from '../support/render-app';
import { listRoutePaths } from '../support/route-paths';

const BOOK_ITEM_ID = 751;
const CUSTOM_ITEM_ID = Date.parse('2027-01-01T00:00Z');

/** The links into each route that takes parameters. */
const LINKS_BY_PATH: Record<string, string[]> = {
  '/chapter/[id]': [`/chapter/27?item=${BOOK_ITEM_ID}`],
  '/counter': ['/counter', `/counter?item=${BOOK_ITEM_ID}`],
  '/my-supplications/[id]': [`/my-supplications/${CUSTOM_ITEM_ID}`],
  '/my-supplications/edit': [`/my-supplications/edit?item=${CUSTOM_ITEM_ID}`],
  '/recite/[id]': ['/recite/27?occasion=evening', '/recite/favourites', '/recite/my-set'],
  '/share-picture': [`/share-picture?item=${BOOK_ITEM_ID}`],
};

const screenLinks = listRoutePaths()
  .filter((path) => path !== '/' && path !== '/+not-found')
  .flatMap((path) => LINKS_BY_PATH[path] ?? [path]);

function seedReaderData(transaction: Transaction) {
  transaction.put(tables.customItemsTable, {
    id: CUSTOM_ITEM_ID,
    text: 'نص للتجربة',
    repeat: 1,
    title: null,
    source: null,
    updatedAt: CUSTOM_ITEM_ID,
  });
  transaction.put(tables.favouritesTable, { itemId: BOOK_ITEM_ID, createdAt: 1 });
  transaction.put(tables.personalSetTable, { itemId: BOOK_ITEM_ID, position: 0, repeat: 3 });
  transaction.put(tables.personalSetTable, { itemId: CUSTOM_ITEM_ID, position: 1, repeat: 1 });
  transaction.put(tables.prayerSettingsTable, LONDON_SETTINGS);
  transaction.put(tables.remindersTable, createReminder());
}

function createBilling() {
  return mock<Billing>({
    getProducts: async () => [{ plan: 'lifetime', price: '£9.99' }],
    getEntitlement: async () => null,
    subscribeToChanges: () => () => {},
  });
}

// A screen that throws is caught by its error boundary, which React reports to console.error.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => consoleSpies.forEach((spy) => spy.mockClear()));
afterEach(() => expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]));

describe.each(LANGUAGES)('in language %s, without console warnings', (language) => {
  const openLink = (route: string) =>
    renderApp({ route, language, seed: seedReaderData, ports: { billing: createBilling() } });

  test.each(['/', '/no-such-page'])('%s shows the Index', async (link) => {
    await openLink(link);

    expect(screen.getByTestId('search-input')).toBeOnTheScreen();
  });

  test.each(screenLinks)('%s shows a screen of its own', async (link) => {
    await openLink(link);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/\p{Letter}/u);
    expect(screen.queryByTestId('search-input')).toBeNull();
  });

  test.each([
    { link: '/counter', testID: 'edit-target' },
    { link: '/reminders', testID: 'reminder-add' },
    { link: '/prayer-times', testID: 'adjust-times' },
  ])('$testID opens a sheet', async ({ link, testID }) => {
    const closeLabel = { ar: 'إغلاق', en: 'Close' }[language];
    await openLink(link);

    fireEvent.press(screen.getByTestId(testID));

    expect(await screen.findByLabelText(closeLabel)).toBeOnTheScreen();
  });
});
