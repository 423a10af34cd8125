import { nativeNotifications, tapNotification } from '../support/native-notifications';
import { pickTime } from '../support/native-time-picker';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mock } from 'jest-mock-extended';
import { Linking, Platform } from 'react-native';

import type { Notifier } from '@/domain/ports/notifier';
import type { Reminder } from '@/domain/reminders/reminder';
import '@/features/reminders/reminder-editor';
import { createNotifier } from '@/platform/notifier/create-notifier';
import { remindersTable } from '@/storage/reader-tables';

import { book } from '../support/book';
import { createReminder, createReminders } from '../support/reminders';
import { renderApp } from '../support/render-app';

const CHAPTER_ID = 2;
const CHAPTER_TITLE = book.chapters.find(({ id }) => id === CHAPTER_ID)!.titleEn;

async function launchApp(reminders: Reminder[], options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    ...options,
    ports: { notifier: createNotifier() },
    seed: (transaction) => transaction.replaceAll(remindersTable, reminders),
  });
  await waitFor(() => expect(nativeNotifications.requests.size).toBe(reminders.length));
  return app;
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

function countChapterScreens() {
  return screen.queryAllByRole('heading', { name: CHAPTER_TITLE, includeHiddenElements: true })
    .length;
}

async function fillNewReminder(label: string) {
  fireEvent.press(screen.getByTestId('reminder-add'));
  fireEvent.changeText(await screen.findByTestId('reminder-label'), label);
}

async function saveAndGetTriggers() {
  fireEvent.press(screen.getByTestId('reminder-save'));
  await waitFor(() => expect(nativeNotifications.requests.size).not.toBe(0));
  return Array.from(nativeNotifications.requests.values(), ({ trigger }) => trigger);
}

describe('a tapped notification', () => {
  const reminders = [createReminder({ chapterId: CHAPTER_ID })];

  test('opens its chapter when the app was closed, but not at the next launch', async () => {
    (await launchApp(reminders)).unmount();
    tapNotification();

    const app = await launchApp(reminders);
    await findHeading(CHAPTER_TITLE);
    expect(countChapterScreens()).toBe(1);
    app.unmount();

    await launchApp(reminders);
    expect(screen.getByTestId('tab-index')).toBeSelected();
    expect(countChapterScreens()).toBe(0);
  });

  test('opens its chapter from the background, and again the next day', async () => {
    const { ports } = await launchApp(reminders, { route: '/reminders' });

    for (const deliveryDate of [1, 2]) {
      await act(async () => {
        tapNotification(deliveryDate);
        ports.device.returnToForeground();
      });
      await findHeading(CHAPTER_TITLE);
      expect(countChapterScreens()).toBe(1);
      fireEvent.press(screen.getByRole('button', { name: 'Back' }));
      await findHeading('Reminders');
    }
  });

  test('opens its chapter over another chapter', async () => {
    await launchApp(reminders, { route: '/chapter/3' });
    await act(async () => tapNotification());

    await findHeading(CHAPTER_TITLE);
    expect(countChapterScreens()).toBe(1);
  });

  test('opens the evening wording over the morning one', async () => {
    await launchApp([createReminder({ chapterId: 27, hour: 17 })], {
      route: '/recite/27?occasion=morning',
    });
    await act(async () => tapNotification());

    expect(await screen.findByRole('radio', { name: 'Evening', checked: true })).toBeVisible();
  });

  test('opens "My daily set"', async () => {
    await launchApp([createReminder({ opensPersonalSet: true })], { route: '/reminders' });
    await act(async () => tapNotification());

    expect(await findHeading('My daily set')).toBeVisible();
  });

  test.each(['/reminders', '/chapter/3'])(
    'without a link opens the Index from %s',
    async (route) => {
      await launchApp([createReminder()], { route });
      await act(async () => tapNotification());

      await waitFor(() => expect(screen.getByTestId('tab-index')).toBeSelected());
    },
  );
});

describe('the editor', () => {
  test.each([
    ['en', 'Daily', 'Friday'],
    ['ar', 'يوميًا', 'الجمعة'],
  ] as const)('in language %s schedules Friday as weekday 6', async (language, daily, friday) => {
    await launchApp([], { route: '/reminders', language });
    await fillNewReminder('Dhikr');
    fireEvent.press(screen.getByRole('checkbox', { name: daily }));
    fireEvent.press(screen.getByRole('checkbox', { name: friday }));

    expect(await saveAndGetTriggers()).toMatchObject([{ type: 'weekly', weekday: 6 }]);
  });

  test("schedules the time chosen in the system's picker", async () => {
    await launchApp([], { route: '/reminders' });
    await fillNewReminder('Dhikr');
    await pickTime('Time', '21:45');

    expect(await saveAndGetTriggers()).toMatchObject([{ hour: 21, minute: 45 }]);
  });

  test('refuses a 21st reminder and keeps what was typed', async () => {
    await launchApp(createReminders(20), { route: '/reminders' });
    await fillNewReminder('One more');
    fireEvent.press(screen.getByTestId('reminder-save'));

    await screen.findByText(/at most 20 reminders/);
    expect(screen.getByTestId('reminder-label')).toHaveDisplayValue('One more');
  });
});

test('"Open settings" opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  nativeNotifications.permission = { status: 'denied', granted: false, canAskAgain: false };
  await launchApp([], { route: '/reminders' });
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the exact-alarm row opens the system page and re-arms on return', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    await launchApp([createReminder()], { route: '/reminders' });
    version.mockRestore();
    const [inexactRequest] = nativeNotifications.requests.values();
    fireEvent.press(screen.getByText('Get reminders on time'));

    await waitFor(() =>
      expect([...nativeNotifications.requests.values()]).not.toContain(inexactRequest),
    );
    expect([...nativeNotifications.requests.values()]).toEqual([inexactRequest]);
    expect(nativeNotifications.startedActivities).toEqual([
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    ]);
  });
}

describe('a faulty Notifier', () => {
  const throwError = () => {
    throw new Error('native module failed');
  };
  const throwingNotifier = mock<Notifier>(
    { capacity: 64 },
    { fallbackMockImplementation: throwError },
  );
  let rejectResponse: (error: Error) => void;
  const pendingResponse = new Promise((_, reject) => (rejectResponse = reject));
  pendingResponse.catch(() => {});
  const unresponsiveNotifier = mock<Notifier>(
    { capacity: 64, start: () => () => {}, subscribeToTaps: () => () => {} },
    { fallbackMockImplementation: () => pendingResponse },
  );

  beforeAll(() => void jest.spyOn(console, 'error').mockImplementation());
  // Ends the pending sync, whose timeout would otherwise outlive the suite.
  afterAll(() => act(async () => rejectResponse(new Error('end of suite'))));

  test.each([
    ['never answers', unresponsiveNotifier],
    ['throws', throwingNotifier],
  ])('that %s lets the Index show and a chapter open', async (_, notifier) => {
    await renderApp({ ports: { notifier } });
    fireEvent.press(await screen.findByTestId(`chapter-${CHAPTER_ID}`));

    expect(await findHeading(CHAPTER_TITLE)).toBeVisible();
  });

  test('shows a toast and keeps the reminder', async () => {
    await renderApp({ route: '/reminders', ports: { notifier: throwingNotifier } });
    fireEvent.press(screen.getByTestId('reminder-suggestion-sleep'));

    await screen.findByText(/some notifications could not be updated/);
    expect(screen.getByTestId('reminder-row')).toHaveTextContent(/Before sleep.*Not delivered/);
  });
});
