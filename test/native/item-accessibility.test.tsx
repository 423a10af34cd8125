import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { getBookItem } from '../support/book';
import { renderApp } from '../support/render-app';

// The first item of chapter 17, which is said three times.
const item = getBookItem(331);

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
const listAnnouncements = () => announce.mock.calls.map(([message]) => message);
const getCard = () => screen.getByTestId(`item-${item.id}`);
const listActionLabels = () => getCard().props.accessibilityActions.map(({ label }) => label);

function performAction(label) {
  const { name } = getCard().props.accessibilityActions.find((action) => action.label === label);
  fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: name } });
}

function doubleTapCard() {
  if (Platform.OS === 'ios') fireEvent(getCard(), 'accessibilityTap');
  else fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

beforeEach(async () => {
  announce.mockClear();
  await renderApp({ route: '/chapter/17' });
});

test('a card is one stop, which reads the text in Arabic', () => {
  expect(getCard().props).toMatchObject({
    accessible: true,
    accessibilityLabel: item.textAr,
    accessibilityLanguage: 'ar',
  });
});

test('a card has an action for each of its buttons and menu rows', () => {
  expect(listActionLabels()).toEqual([
    'Count one',
    'Read the meaning and source',
    'Add to favourites',
    'Share',
    'Copy',
    'Count',
    'Share as a picture',
    'Share with the meaning',
    'Add to my daily set',
  ]);
});

test('a double tap counts without an announcement', async () => {
  doubleTapCard();

  await waitFor(() => expect(getCard()).toHaveProp('accessibilityHint', '2 left'));
  expect(listAnnouncements()).toEqual([]);
});

test('the completing tap is announced', async () => {
  for (let tapIndex = 0; tapIndex < item.repeat; tapIndex++) doubleTapCard();

  await waitFor(() => expect(listAnnouncements()).toEqual([expect.stringMatching(/completed/i)]));
});

test('the details action reads the meaning', () => {
  performAction('Read the meaning and source');

  expect(listAnnouncements()).toEqual([expect.stringContaining(item.meaning!)]);
});

test.each([
  ['Add to favourites', 'Remove from favourites'],
  ['Add to my daily set', 'Remove from my daily set'],
])('the action "%s" is saved, and becomes "%s"', async (label, expectedLabel) => {
  performAction(label);

  await waitFor(() => expect(listActionLabels()).toContain(expectedLabel));
});

test.each([
  ['Count', 'Counter'],
  ['Share as a picture', 'Share as a picture'],
])('the action "%s" opens the screen "%s"', async (label, expectedTitle) => {
  performAction(label);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
