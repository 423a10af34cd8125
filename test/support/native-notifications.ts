// Fakes the native modules below expo-notifications, after their Kotlin and Swift sources.
// Import it before any module that imports expo-notifications.
import { DeviceEventEmitter, Platform } from 'react-native';

// jest-expo imitates Expo Go, in which expo-notifications warns at import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

interface NativeRequest {
  identifier: string;
  content: { title: string; data?: object };
  trigger: object;
}

function createState() {
  return {
    permission: { status: 'granted', granted: true, canAskAgain: true } as object,
    requests: new Map<string, NativeRequest>(),
    channels: new Map<string, { importance: number }>(),
    lastResponse: null as object | null,
    foregroundBehaviors: [] as object[],
    startedActivities: [] as string[],
  };
}

export const nativeNotifications = createState();

beforeEach(() => void Object.assign(nativeNotifications, createState()));

/** Android returns the payload as a JSON string. */
function serializeRequest(request: NativeRequest) {
  if (Platform.OS === 'ios') return request;
  const { data, ...content } = request.content;
  return { ...request, content: { ...content, dataString: JSON.stringify(data) } };
}

/** Taps the only pending notification. `date` is the time of its delivery. */
export function tapNotification(date = 1) {
  const [request] = nativeNotifications.requests.values();
  const response = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date, request: serializeRequest(request) },
  };
  nativeNotifications.lastResponse = response;
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
}

export function deliverInForeground() {
  const [request] = nativeNotifications.requests.values();
  const notification = { date: 1, request: serializeRequest(request) };
  DeviceEventEmitter.emit('onHandleNotification', { id: request.identifier, notification });
}

const EVENT_SOURCE = { addListener() {}, removeListeners() {} };

Object.assign(globalThis.expo.modules, {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => nativeNotifications.permission,
    requestPermissionsAsync: async () =>
      (nativeNotifications.permission = createState().permission),
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () =>
      Array.from(nativeNotifications.requests.values(), serializeRequest),
    async scheduleNotificationAsync(
      identifier: string,
      content: NativeRequest['content'],
      trigger: object,
    ) {
      nativeNotifications.requests.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id: string) =>
      void nativeNotifications.requests.delete(id),
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async (id: string) => nativeNotifications.channels.get(id) ?? null,
    async setNotificationChannelAsync(id: string, channel: { importance: number }) {
      // An app cannot raise the importance of an existing channel.
      const { importance } = nativeNotifications.channels.get(id) ?? channel;
      nativeNotifications.channels.set(id, { ...channel, importance });
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationsEmitter: {
    ...EVENT_SOURCE,
    getLastNotificationResponse: () => nativeNotifications.lastResponse,
    clearLastNotificationResponse: () => (nativeNotifications.lastResponse = null),
  },
  ExpoNotificationsHandlerModule: {
    ...EVENT_SOURCE,
    handleNotificationAsync: async (_: string, behavior: object) =>
      void nativeNotifications.foregroundBehaviors.push(behavior),
  },
  ExpoIntentLauncher: {
    async startActivity(action: string) {
      nativeNotifications.startedActivities.push(action);
      return { resultCode: 0 };
    },
  },
});
