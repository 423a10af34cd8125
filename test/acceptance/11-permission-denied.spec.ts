import { expect, test } from '../support/browser-test';
import { fillNewReminder, saveReminder } from '../support/reminders-driver';

// Chromium denies every permission that the list omits.
test.use({ permissions: [] });

test('Check 11: without permission, a reminder is saved as not delivered', async ({
  app,
  page,
}) => {
  await app.open('/reminders');

  await fillNewReminder(page, 'Evening');
  await saveReminder(page);
  await app.restart();

  await expect(page.getByTestId('reminder-row')).toContainText(/Evening.*Not delivered/);
  await app.getButton('Open settings').click();
  await expect(page.getByTestId('permission-banner')).toContainText(
    'allow Notifications for this site',
  );
});
