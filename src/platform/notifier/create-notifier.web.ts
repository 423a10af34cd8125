import type { NotificationPermission, Notifier } from '@/domain/ports/notifier';
import {
  getNotificationPath,
  type NotificationPayload,
  type NotificationRequest,
} from '@/domain/reminders/notification';
import { createClock } from '@/platform/clock';

import { TimerSchedule } from './timer-schedule';

/** Posted by the service worker when a notification that it showed is tapped. */
interface TapMessage {
  readonly type?: string;
  readonly payload: NotificationPayload;
}

function getPermission(): NotificationPermission {
  // Safari on iOS has the API only in an app that was added to the Home Screen.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'requestable' : Notification.permission;
}

async function watchPermission(listener: () => void, signal: AbortSignal): Promise<void> {
  if (!('Notification' in window)) return;
  const status = await navigator.permissions.query({ name: 'notifications' });
  status.addEventListener('change', listener, { signal });
}

async function showNotification(request: NotificationRequest, onTap: () => void): Promise<void> {
  if (getPermission() !== 'granted') return;
  const { title, body, payload } = request;
  const data = { payload, path: getNotificationPath(payload) };
  // No `tag`: a notification that replaces yesterday's by tag would arrive silently.
  const options = { body, data, icon: '/icons/icon-192.png' };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onTap();
    };
  } catch {
    // On Android the constructor throws, and only a service worker can show a notification.
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, options);
  }
}

export function createNotifier(): Notifier {
  const tapListeners = new Set<(payload: NotificationPayload) => void>();
  const reportTap = (payload: NotificationPayload): void =>
    tapListeners.forEach((listener) => listener(payload));
  const schedule = new TimerSchedule(createClock(), (request) => {
    showNotification(request, () => reportTap(request.payload)).catch(console.error);
  });
  // An insecure origin has no service worker API.
  navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<TapMessage>) => {
    if (data.type === 'notification-tap') reportTap(data.payload);
  });

  return {
    capacity: Infinity,
    deliversWhileClosed: false,
    openSettings: null,
    openExactAlarmSettings: null,
    start(onPermissionChange) {
      const controller = new AbortController();
      watchPermission(onPermissionChange, controller.signal).catch(console.error);
      return () => {
        controller.abort();
        // The tab that takes over the database delivers the reminders from then on.
        schedule.removeAll();
      };
    },
    registerChannel: () => Promise.resolve(),
    getPermission: async () => getPermission(),
    async requestPermission() {
      await Notification.requestPermission();
    },
    listPendingIds: async () => schedule.listIds(),
    scheduleNotification: async (request) => schedule.addRequest(request),
    cancelNotification: async (id) => schedule.removeRequest(id),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
