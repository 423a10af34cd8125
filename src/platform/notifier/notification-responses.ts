import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import type { Unsubscribe } from '@/domain/observable';
import type { NotificationPayload } from '@/domain/reminders/notification';

export function subscribeToResponses(
  listener: (payload: NotificationPayload) => void,
): Unsubscribe {
  let handledKey: string | undefined;
  const handleResponse = ({ notification: { request, date } }: NotificationResponse): void => {
    // The module returns the last response until it is cleared.
    clearLastNotificationResponse();
    // A tap during launch can arrive both as the last response and as an event. The date tells
    // it from the next delivery of the same repeating notification.
    const key = `${request.identifier}@${date}`;
    if (key === handledKey) return;
    handledKey = key;
    const { data } = request.content;
    if (data?.reminderId) listener(data as NotificationPayload);
  };

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
