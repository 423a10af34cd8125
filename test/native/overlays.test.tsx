// First, because it installs the mocks that expo-router must load with.
import { renderApp } from '../support/render-app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import '@/features/reminders/reminder-editor';

// iOS must keep the outer modal until the inner one's dismissal has been reported.
const MODAL_COUNT_BEFORE_DISMISSAL = Platform.OS === 'ios' ? 1 : 0;

function countModals() {
  return screen.queryAllByTestId('modal', { includeHiddenElements: true }).length;
}

async function openReminderEditor() {
  await renderApp({ route: '/reminders' });
  fireEvent.press(screen.getByTestId('reminder-add'));
  await screen.findByTestId('reminder-label');
}

test('a confirmation closes no later than the sheet that it discards', async () => {
  await openReminderEditor();
  fireEvent.changeText(screen.getByTestId('reminder-label'), 'Unsaved');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  fireEvent.press(screen.getByTestId('confirm-yes'));

  expect(countModals()).toBe(MODAL_COUNT_BEFORE_DISMISSAL);
  await waitFor(() => expect(countModals()).toBe(0));
});

test('leaving the screen closes nested sheets from the inside out', async () => {
  await openReminderEditor();
  fireEvent.press(screen.getByTestId('reminder-link'));
  await screen.findByRole('heading', { name: 'Choose a chapter' });

  act(() => router.push('/about'));

  expect(countModals()).toBe(MODAL_COUNT_BEFORE_DISMISSAL);
  await waitFor(() => expect(countModals()).toBe(0));
});

if (Platform.OS === 'ios') {
  test("the share sheet opens only after an item's menu has been dismissed", async () => {
    const { ports } = await renderApp({ route: '/chapter/2' });
    const modalCounts: number[] = [];
    jest.spyOn(ports.textSharing, 'shareText').mockImplementation(async () => {
      modalCounts.push(countModals());
    });
    fireEvent.press(screen.getByLabelText('More', { includeHiddenElements: true }));

    fireEvent.press(
      await screen.findByText('Share with the meaning', { includeHiddenElements: true }),
    );

    await waitFor(() => expect(modalCounts).toEqual([0]));
  });
}
