import { fireEvent, screen } from '@testing-library/react-native';

import { favouritesTable } from '@/storage/reader-tables';

import { createMemoryStorage } from '../support/memory-storage';
import { renderApp } from '../support/render-app';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test('a tap whose write fails is reported and not counted', async () => {
  const { connection } = await renderApp({ route: '/counter' });
  jest.spyOn(connection, 'commit').mockRejectedValue(new Error('disk full'));

  fireEvent.press(screen.getByTestId('count-pad'));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('count-value')).toHaveTextContent('0');
});

test('a link to an unknown chapter opens one Index', async () => {
  await renderApp({ route: '/chapter/133' });

  expect(screen.getAllByTestId('search-input', { includeHiddenElements: true })).toHaveLength(1);
});

test('a tab that throws leaves the Index reachable', async () => {
  const storage = createMemoryStorage();
  const connection = await storage.openReaderDatabase();
  jest.spyOn(connection, 'getRows').mockImplementation((table) => {
    if (table === favouritesTable) throw new SyntaxError('corrupt row');
    return [];
  });
  await renderApp({ route: '/favourites', storage });
  expect(screen.getByText('This page could not be shown')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Go to the Index' }));

  expect(await screen.findByTestId('search-input')).toBeOnTheScreen();
});
