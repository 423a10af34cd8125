import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '@/domain/ports/notifier';
import type { NotificationTrigger } from '@/domain/reminders/notification';

import { subscribeToResponses } from './notification-responses';

const CHANNEL_ID = 'reminders';
const IOS_CAPACITY = 64;
// Android allows an app 500 alarms. Fewer keep re-arming at launch short.
const ANDROID_CAPACITY = 200;
const EXACT_ALARM_API_LEVEL = 31;
// Without sound, Android shows no pop-up.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Every result has a `type`: a trigger with only a `channelId` fires at once. */
function convertTrigger(trigger: NotificationTrigger): NotificationTriggerInput {
  const channelId = CHANNEL_ID;
  switch (trigger.type) {
    case 'daily':
      return { ...trigger, type: SchedulableTriggerInputTypes.DAILY, channelId };
    case 'weekly':
      return { ...trigger, type: SchedulableTriggerInputTypes.WEEKLY, channelId };
    case 'date':
      return { type: SchedulableTriggerInputTypes.DATE, date: trigger.timestamp, channelId };
  }
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  // On Android, `granted` ignores the app's notification switch, and `status` does not.
  const { status, granted, canAskAgain, ios } = await getPermissionsAsync();
  if (ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 reports the status `denied` before the first prompt.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function openExactAlarmSettings(): Promise<void> {
  const packageName = Constants.expoConfig?.android?.package;
  // Without `data`, the page lists every app.
  const params = packageName ? { data: `package:${packageName}` } : {};
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, params);
}

export function createNotifier(): Notifier {
  const needsAlarmPermission =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;
  return {
    capacity: Platform.OS === 'ios' ? IOS_CAPACITY : ANDROID_CAPACITY,
    deliversWhileClosed: true,
    openSettings: () => Linking.openSettings(),
    openExactAlarmSettings: needsAlarmPermission ? openExactAlarmSettings : null,
    // A phone's permission changes only outside the app, and returning to the app syncs.
    start() {
      setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
      return () => setNotificationHandler(null);
    },
    async registerChannel(name) {
      if (Platform.OS !== 'android') return;
      const importance = AndroidImportance.HIGH;
      await setNotificationChannelAsync(CHANNEL_ID, { name, importance, enableVibrate: true });
    },
    getPermission,
    async requestPermission() {
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async listPendingIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification({ id, title, body, payload, trigger }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: payload, sound: true },
        trigger: convertTrigger(trigger),
      });
    },
    cancelNotification: (id) => cancelScheduledNotificationAsync(id),
    subscribeToTaps: subscribeToResponses,
  };
}
