import {
  deliverInForeground,
  nativeNotifications,
  tapNotification,
} from '../support/native-notifications';

import { waitFor } from '@testing-library/react-native';
import { AndroidImportance, IosAuthorizationStatus } from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRequest, NotificationTrigger } from '@/domain/reminders/notification';
import { createNotifier } from '@/platform/notifier/create-notifier';

const notifier = createNotifier();
const REQUEST: NotificationRequest = {
  id: 'r_7-daily-17-0',
  title: 'Evening',
  body: 'Morning and evening remembrances',
  trigger: { type: 'daily', hour: 17, minute: 0 },
  payload: { reminderId: 'r_7', chapterId: 27 },
};

test.each<NotificationTrigger>([
  { type: 'daily', hour: 0, minute: 0 },
  { type: 'weekly', weekday: 6, hour: 23, minute: 59 },
  { type: 'date', timestamp: Date.parse('2027-01-08T14:12Z') },
])(
  'a $type trigger reaches the native module with its type, channel and content',
  async (trigger) => {
    await notifier.scheduleNotification({ ...REQUEST, trigger });

    expect(nativeNotifications.requests.get(REQUEST.id)).toEqual({
      identifier: REQUEST.id,
      content: { title: REQUEST.title, body: REQUEST.body, data: REQUEST.payload, sound: true },
      trigger: { ...trigger, channelId: 'reminders' },
    });
  },
);

test('a cancelled notification is no longer listed', async () => {
  await notifier.scheduleNotification(REQUEST);
  await notifier.scheduleNotification({ ...REQUEST, id: 'other' });
  await notifier.cancelNotification('other');

  expect(await notifier.listPendingIds()).toEqual([REQUEST.id]);
});

test('a notification that fires in the foreground shows with sound', async () => {
  const stop = notifier.start(() => {});
  await notifier.scheduleNotification(REQUEST);
  deliverInForeground();

  await waitFor(() =>
    expect(nativeNotifications.foregroundBehaviors).toMatchObject([
      { shouldShowBanner: true, shouldPlaySound: true },
    ]),
  );
  stop();
});

test('a tap that arrives as the last response and as an event is reported once', async () => {
  const listener = jest.fn();
  await notifier.scheduleNotification(REQUEST);
  tapNotification();
  const unsubscribe = notifier.subscribeToTaps(listener);
  tapNotification();
  unsubscribe();

  expect(listener.mock.calls).toEqual([[REQUEST.payload]]);
});

const PERMISSION_CASES = Platform.select<[string, string, object][]>({
  ios: [
    ['before the prompt', 'requestable', { status: 'undetermined', canAskAgain: true }],
    ['after a refusal', 'denied', { status: 'denied', canAskAgain: false }],
    [
      'that is provisional',
      'granted',
      { status: 'undetermined', ios: { status: IosAuthorizationStatus.PROVISIONAL } },
    ],
  ],
  default: [
    ['before the prompt', 'requestable', { status: 'denied', canAskAgain: true }],
    ['after a refusal', 'denied', { status: 'denied', canAskAgain: false }],
    ["with the app's switch off", 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ],
});

test.each(PERMISSION_CASES)('the permission %s is %s', async (_, expected, permission) => {
  nativeNotifications.permission = { granted: false, ...permission };

  expect(await notifier.getPermission()).toBe(expected);
});

test('an accepted prompt grants the permission', async () => {
  nativeNotifications.permission = { status: 'undetermined', granted: false, canAskAgain: true };
  await notifier.requestPermission();

  expect(await notifier.getPermission()).toBe('granted');
});

if (Platform.OS === 'android') {
  test('the channel has the importance that shows a pop-up', async () => {
    await notifier.registerChannel('Reminders');

    expect(nativeNotifications.channels.get('reminders')).toMatchObject({
      name: 'Reminders',
      importance: AndroidImportance.HIGH,
    });
  });

  test('a blocked channel reads as a denied permission', async () => {
    nativeNotifications.channels.set('reminders', { importance: AndroidImportance.NONE });

    expect(await notifier.getPermission()).toBe('denied');
  });
}
