import { expect, type Page } from '@playwright/test';

import type { ReaderData } from '@/domain/backup/backup';
import { serializeBackup } from '@/domain/backup/serialize-backup';
import type { Language } from '@/domain/language';

import type { AppDriver } from '../app-driver';
import { translateMessage } from '../translate';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the app in either language. Controls are identified by their English names. */
export class TourDriver {
  readonly page: Page;

  constructor(
    readonly app: AppDriver,
    readonly language: Language,
  ) {
    this.page = app.page;
  }

  /** The last match belongs to the topmost dialog, if one is open. */
  getControl(englishName: string, role: Role = 'button') {
    const name = translateMessage(englishName, this.language);
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async clickControl(englishName: string, role?: Role) {
    await this.getControl(englishName, role).click();
  }

  async clickTestId(testId: string) {
    await this.page.getByTestId(testId).filter({ visible: true }).first().click();
  }

  async fillSearch(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async waitForText(englishText: string) {
    const text = translateMessage(englishText, this.language);
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Resolves once the dialog has finished sliding in. */
  async waitForDialog(englishTitle: string) {
    const heading = this.getControl(englishTitle, 'dialog').getByRole('heading').first();
    await expect(heading).toBeInViewport();
    await heading.click({ trial: true });
  }

  async closeDialog() {
    await this.page.keyboard.press('Escape');
  }

  async pickBackupFile(content: string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.clickTestId('backup-import'),
    ]);
    const buffer = Buffer.from(content);
    await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  }

  async pickBackup(data: ReaderData) {
    await this.pickBackupFile(serializeBackup({ createdOn: '2027-01-08', data }));
  }

  /** Ends on Settings. */
  async restoreBackup(data: ReaderData) {
    await this.app.open('/settings');
    await this.pickBackup(data);
    await this.clickTestId('confirm-yes');
    await this.waitForText('The backup was restored.');
  }
}
