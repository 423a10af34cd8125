import { book } from '../support/book';
import { expect, test } from '../support/browser-test';
import {
  fillNewReminder,
  getNotificationTitles,
  recordNotifications,
  saveReminder,
  tapLastNotification,
} from '../support/reminders-driver';

test.use({ permissions: ['notifications'] });

test('Check 10: a reminder one minute from now arrives, and a tap opens its chapter', async ({
  app,
  page,
}) => {
  await recordNotifications(page);
  await app.setTime('2027-01-08T21:00Z');
  await app.open('/reminders');

  await fillNewReminder(page, 'Bedtime', '21:01');
  await page.getByTestId('reminder-link').click();
  await page.getByRole('searchbox', { name: 'Search the chapters' }).fill('النوم');
  await page.getByTestId('link-chapter-28').click();
  await saveReminder(page);
  await expect(page.getByTestId('reminder-row')).toContainText('Scheduled for today');
  expect(await getNotificationTitles(page)).toEqual([]);

  await app.setTime('2027-01-08T21:01Z');
  await page.clock.fastForward('01:00');
  await expect.poll(() => getNotificationTitles(page)).toEqual(['Bedtime']);

  await tapLastNotification(page);
  const chapter = book.chapters.find(({ id }) => id === 28)!;
  await expect(page.getByRole('heading', { name: chapter.titleEn })).toBeVisible();
  await expect(page).toHaveURL('/chapter/28');
});
