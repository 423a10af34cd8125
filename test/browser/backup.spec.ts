import { readFile, truncate, writeFile } from 'node:fs/promises';

import { MAX_BACKUP_BYTES, type ReaderData } from '@/domain/backup/backup';
import { serializeBackup } from '@/domain/backup/serialize-backup';

import { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/browser-test';
import { SAMPLE_READER_DATA } from '../support/sample-reader-data';
import { setStorageFull } from '../support/storage-faults';

function createBackupFile(overrides: Partial<ReaderData> = {}) {
  const data = { ...SAMPLE_READER_DATA, ...overrides };
  return Buffer.from(serializeBackup({ createdOn: '2027-01-08', data }));
}

/** `file` is a path, or the content of a file that has been renamed. */
async function pickFile({ page }: AppDriver, file: string | Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('backup-import').click(),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'copy (1).txt', mimeType: 'text/plain', buffer: file },
  );
}

test('a backup restores in a second browser profile', async ({ app, page, browser }) => {
  await app.setTime('2027-01-08T08:00:00Z');
  await app.open('/chapter/27');
  await page.getByTestId('star-751').click();
  await page.getByTestId('count-761').click();
  await app.open('/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('backup-export').click(),
  ]);
  expect(download.suggestedFilename()).toBe('hisn-al-muslim-backup-2027-01-08.json');

  const secondPage = await browser.newPage();
  const secondApp = await AppDriver.create(secondPage);
  await secondApp.setTime('2027-01-08T08:30:00Z');
  await secondApp.open('/settings');
  await pickFile(secondApp, await readFile(await download.path()));
  await secondPage.getByTestId('confirm-yes').click();
  await expect(secondPage.getByTestId('backup-notice')).toHaveText('The backup was restored.');

  await secondApp.openTab('favourites');
  await expect(secondPage.getByTestId('favourite-751')).toBeVisible();
  await secondApp.open('/chapter/27');
  await expect(secondPage.getByTestId('count-761')).toHaveText('2 left');
  await secondPage.close();
});

test('a restore says what the backup holds, and Cancel changes nothing', async ({ app, page }) => {
  await app.open('/settings');

  await pickFile(app, createBackupFile());

  await expect(page.getByRole('dialog')).toContainText(
    'Made on 8 January 2027 Favourites 2 My supplications 1 My daily set 2 ' +
      'Pinned chapters 1 Reminders 2 Days of practice 2',
    { useInnerText: true },
  );
  await app.getButton('Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('font-size-value')).toHaveText('22');
});

test('the result is in the restored language, and counts unknown items', async ({ app, page }) => {
  const favourites = [9991, 9992, 9993].map((itemId) => ({ itemId, createdAt: 1 }));
  await app.open('/settings');

  await pickFile(app, createBackupFile({ settings: { language: 'ar' }, favourites }));
  await page.getByTestId('confirm-yes').click();

  await expect(page.getByTestId('backup-notice')).toContainText('٣ أذكار');
  await expect(page.getByTestId('backup-notice')).toBeInViewport();
});

test('a refused file gets a message that names the cause', async ({ app, page }, testInfo) => {
  const largeFilePath = testInfo.outputPath('large.json');
  await writeFile(largeFilePath, '');
  await truncate(largeFilePath, MAX_BACKUP_BYTES + 1);
  const reminders = Array.from({ length: 21 }, (_, index) => ({
    ...SAMPLE_READER_DATA.reminders[0]!,
    id: `r_${index}`,
  }));
  const cases = [
    { file: largeFilePath, cause: 'over 20 MB' },
    { file: createBackupFile().subarray(0, 500), cause: 'cut short' },
    { file: Buffer.from('{"name": "other"}'), cause: 'not a backup made by this app' },
    {
      file: Buffer.from('{"format": "hisn-al-muslim-backup", "version": 2}'),
      cause: 'newer version',
    },
    { file: createBackupFile({ settings: { fontSize: 99 } }), cause: 'settings.fontSize' },
    { file: createBackupFile({ reminders }), cause: 'reminders to 21, and the limit is 20' },
  ];
  await app.open('/settings');

  for (const { file, cause } of cases) {
    await pickFile(app, file);
    await expect(page.getByTestId('backup-notice')).toContainText(cause);
  }

  await expect(page.getByTestId('font-size-value')).toHaveText('22');
});

test.describe(() => {
  test.use({ expectedConsoleError: /Failed to save/ });

  test('a restore that cannot be saved says so and changes nothing', async ({ app, page }) => {
    await app.open('/settings');
    await pickFile(app, createBackupFile());
    await setStorageFull(page);

    await page.getByTestId('confirm-yes').click();

    await expect(page.getByTestId('backup-notice')).toContainText('could not be saved');
    await expect(page.getByTestId('font-size-value')).toHaveText('22');
    await app.restart();
    await expect(page.getByTestId('font-size-value')).toHaveText('22');
  });
});
