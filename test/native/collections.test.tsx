import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { customItemsTable, favouritesTable, personalSetTable } from '@/storage/reader-tables';

import { renderApp } from '../support/render-app';

const CUSTOM_ITEM = {
  id: 1_700_000_000_000,
  text: 'نص للتجربة',
  repeat: 3,
  title: null,
  source: null,
  updatedAt: 0,
};

function seedCollections(transaction) {
  transaction.put(customItemsTable, CUSTOM_ITEM);
  transaction.put(favouritesTable, { itemId: CUSTOM_ITEM.id, createdAt: 0 });
  transaction.put(personalSetTable, { itemId: CUSTOM_ITEM.id, position: 0, repeat: 3 });
}

async function saveNewItem(text) {
  fireEvent.press(screen.getByRole('button', { name: 'Add a supplication' }));
  fireEvent.changeText(await screen.findByTestId('custom-text-input'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test.each([
  '/favourites',
  '/my-set',
  '/my-set/add',
  '/my-set/reorder',
  '/my-supplications',
  `/my-supplications/${CUSTOM_ITEM.id}`,
  `/share-picture?item=${CUSTOM_ITEM.id}`,
])('%s shows a stored custom item', async (route) => {
  await renderApp({ route, seed: seedCollections });

  expect(screen.getAllByText(CUSTOM_ITEM.text)[0]).toBeOnTheScreen();
});

test('the 1,000th custom item is saved, and the list then explains the limit', async () => {
  const items = Array.from({ length: 999 }, (_, index) => ({
    ...CUSTOM_ITEM,
    id: CUSTOM_ITEM.id + index,
  }));
  await renderApp({
    route: '/my-supplications',
    seed: (transaction) => transaction.replaceAll(customItemsTable, items),
  });

  await saveNewItem('The last one');

  expect(await screen.findByText(/You have 1000 supplications/)).toBeOnTheScreen();
  expect(screen.getByText('The last one')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a supplication' })).toBeDisabled();
});

test('a failed save is reported, and the editor keeps the text', async () => {
  const { connection } = await renderApp({ route: '/my-supplications' });
  jest.spyOn(connection, 'commit').mockRejectedValue(new Error('disk full'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await saveNewItem('Unsaved');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
});

test('a picture can be shared only once its card has been measured', async () => {
  const { ports } = await renderApp({ route: '/share-picture?item=11' });
  expect(screen.getByTestId('share-picture')).toBeDisabled();

  fireEvent(screen.getByTestId('picture-card'), 'layout', {
    nativeEvent: { layout: { height: 540 } },
  });
  fireEvent.press(screen.getByTestId('share-picture'));

  await waitFor(() => expect(ports.pictureSharing.sharedFileNames).toEqual(['supplication-11']));
});
