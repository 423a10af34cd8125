import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';

test('a chapter opened at its last item goes on to mount every card, in order', async () => {
  await renderApp({ route: '/chapter/1?item=41' });

  await screen.findByTestId('item-11');

  const testIds = screen.getAllByTestId(/^item-/).map(({ props }) => props.testID);
  expect(testIds).toEqual(['item-11', 'item-21', 'item-31', 'item-41']);
});
