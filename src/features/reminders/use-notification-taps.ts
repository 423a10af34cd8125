import { router } from 'expo-router';
import { useEffect } from 'react';

import { getNotificationPath, type NotificationPayload } from '@/domain/reminders/notification';
import { navigateToIndex } from '@/features/common/navigation';
import { useServices } from '@/features/common/services-context';
import { runAfterPaint } from '@/ui/run-after-paint';

function openNotification(payload: NotificationPayload): void {
  const path = getNotificationPath(payload);
  if (path === '/') navigateToIndex();
  // A pushed screen starts in the notification's wording, and keeps what was open below it.
  else router.push(path);
}

/** Opens the target of a tapped notification. Must be called in the root layout. */
export function useNotificationTaps(): void {
  const { notifier } = useServices().reminders;
  useEffect(() => {
    // After the first paint, the navigator is ready and loading the Notifier delays nothing.
    let unsubscribe = runAfterPaint(() => {
      try {
        unsubscribe = notifier.subscribeToTaps(openNotification);
      } catch (error) {
        console.error(error);
      }
    });
    return () => unsubscribe();
  }, [notifier]);
}
