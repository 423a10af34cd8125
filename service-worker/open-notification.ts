declare const self: ServiceWorkerGlobalScope;

/** Set by src/platform/notifier/create-notifier.web.ts, which also receives the message. */
interface NotificationData {
  readonly payload: unknown;
  readonly path: string;
}

export async function openNotification(notification: Notification): Promise<void> {
  const { payload, path } = notification.data as NotificationData;
  notification.close();
  // The most recently focused page comes first.
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (page) {
    page.postMessage({ type: 'notification-tap', payload });
    await page.focus();
  } else {
    await self.clients.openWindow(path);
  }
}
