import { expect, test } from '../support/browser-test';

test.use({ permissions: ['notifications'], serviceWorkers: 'allow' });

test('where the Notification constructor throws, the service worker delivers and opens a reminder', async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
  });
  await app.setTime('2027-01-08T08:00Z');
  const [worker] = await Promise.all([
    context.waitForEvent('serviceworker'),
    app.open('/reminders'),
  ]);
  await page.getByTestId('reminder-suggestion-evening').click();
  await expect(page.getByTestId('reminder-row')).toContainText('Scheduled');
  await page.evaluate(() => navigator.serviceWorker.ready);

  await app.setTime('2027-01-08T17:00Z');
  await page.clock.fastForward('01:00');
  const tapNotifications = () =>
    worker.evaluate(async () => {
      const notifications = await self.registration.getNotifications();
      for (const notification of notifications) {
        const event = new NotificationEvent('notificationclick', { notification });
        // waitUntil throws on an event that a script dispatched.
        self.dispatchEvent(Object.assign(event, { waitUntil() {} }));
      }
      return notifications.map(({ title }) => title);
    });
  await expect.poll(tapNotifications).toEqual(['Evening remembrances']);

  await expect(page).toHaveURL('/chapter/27?occasion=evening');
});
