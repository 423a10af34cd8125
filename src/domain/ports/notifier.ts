import type { Unsubscribe } from '@/domain/observable';
import type { NotificationPayload, NotificationRequest } from '@/domain/reminders/notification';

/** `requestable`: not granted, and the system may still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** Local notifications. Any call may reject, or never settle. */
export interface Notifier {
  /** The maximum number of pending notifications. */
  readonly capacity: number;
  readonly deliversWhileClosed: boolean;
  /** Null where an app cannot open the system's settings, as in a browser. */
  readonly openSettings: (() => Promise<void>) | null;
  /** Resolves when the reader returns. Null where exact alarms need no permission. */
  readonly openExactAlarmSettings: (() => Promise<void>) | null;
  /** Shows the notifications that fire while the app is open, until it is stopped. */
  start(onPermissionChange: () => void): Unsubscribe;
  /** Creates or renames the Android channel. Does nothing on other platforms. */
  registerChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Resolves when the reader has answered the system's prompt. */
  requestPermission(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Replaces the pending notification that has the same id. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (payload: NotificationPayload) => void): Unsubscribe;
}
