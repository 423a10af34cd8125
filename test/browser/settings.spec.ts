import type { Locator } from '@playwright/test';

import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';

const LIGHT_PAPER = 'rgb(248, 242, 228)';
const DARK_PAPER = 'rgb(13, 14, 12)';

async function getLeftEdge(locator: Locator) {
  return (await locator.boundingBox())!.x;
}

test('the preview follows each text setting', async ({ app, page }) => {
  const { textAr, textPlain, transliteration, meaning } = getBookItem(911);
  const preview = page.getByRole('group', { name: 'Preview' });
  await app.open('/settings');
  await expect(preview).toHaveText(textAr + transliteration + meaning);

  await page.getByRole('switch', { name: 'Meaning' }).click();
  await expect(preview).toHaveText(textAr + transliteration);
  await page.getByRole('switch', { name: 'Transliteration' }).click();
  await expect(preview).toHaveText(textAr);
  await page.getByRole('switch', { name: 'Diacritics' }).click();
  await expect(preview).toHaveText(textPlain);
  await page.getByRole('radio', { name: 'Amiri', exact: true }).click();
  await expect(preview.getByText(textPlain)).toHaveCSS('font-family', 'amiri');
  await app.getButton('Larger text').click();
  await expect(preview.getByText(textPlain)).toHaveCSS('font-size', '24px');
});

test('the size buttons stop at 16 and 40', async ({ app, page }) => {
  await app.open('/settings');
  const slider = page.getByRole('slider', { name: 'Font size' });
  await slider.press('Home');
  await expect(slider).toHaveValue('16');
  await expect(app.getButton('Smaller text')).toBeDisabled();
  await slider.press('End');
  await expect(slider).toHaveValue('40');
  await expect(app.getButton('Larger text')).toBeDisabled();
});

test('every switch starts at its default, and keeps a change over a restart', async ({
  app,
  page,
}) => {
  const checkedSwitches = page.getByRole('switch', { checked: true });
  await app.open('/settings');
  await expect(checkedSwitches).toHaveText([
    'Diacritics',
    'Meaning',
    'Transliteration',
    'Vibration',
  ]);

  for (const settingSwitch of await page.getByRole('switch').all())
    await settingSwitch.press('Space');
  await expect(checkedSwitches).toHaveCount(2);
  await app.restart();
  await expect(checkedSwitches).toHaveText(['Tick on every tap', 'Tap sound']);
});

test('language and direction change at once, without a reload', async ({ app, page }) => {
  await app.open('/settings');
  const getLoadTime = () => page.evaluate(() => performance.timeOrigin);
  const initialLoadTime = await getLoadTime();
  expect(await getLeftEdge(page.getByTestId('tab-index'))).toBe(0);

  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('الإعدادات');
  await expect(page.getByTestId('font-size-value')).toHaveText('٢٢');
  expect(await getLeftEdge(page.getByTestId('tab-settings'))).toBe(0);
  expect(await getLoadTime()).toBe(initialLoadTime);
});

test('the default theme follows the system', async ({ app, page }) => {
  await app.open('/settings');
  await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT_PAPER);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAPER);
});

test('a chosen theme overrides the system, also after a restart', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAPER);
  await app.restart();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAPER);
});

test.describe('on an Arabic device', () => {
  test.use({ locale: 'ar-EG' });

  test('the first run is in Arabic, without meaning or transliteration', async ({ app, page }) => {
    await app.open('/settings');
    await expect(page.getByRole('radio', { name: 'العربية' })).toBeChecked();
    await expect(page.getByRole('switch', { checked: true })).toHaveText(['التشكيل', 'الاهتزاز']);
  });
});

test.describe('on a device in an unsupported language', () => {
  test.use({ locale: 'ur-PK' });

  test('the first run is in English, from left to right', async ({ app, page }) => {
    await app.open('/settings');
    await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
    expect(await getLeftEdge(page.getByTestId('tab-index'))).toBe(0);
  });
});

test('the pronunciation key opens from Settings', async ({ app, page }) => {
  await app.open('/settings');
  await app.getButton('Pronunciation key').click();
  const entry = page.getByRole('dialog').getByRole('listitem').filter({ hasText: 'ḥ' });
  await expect(entry).toContainText('ح');
});

test('About says how the text was made, and credits its sources', async ({ app, page }) => {
  await app.open('/settings');
  await app.getButton('About').click();
  for (const expectedText of [
    'model-written',
    'not yet been reviewed by a scholar',
    'sends nothing anywhere',
    'al-Qahtani',
    'Quranic Universal Library',
    'SIL Open Font License',
    'GeoNames',
    'adhan',
  ]) {
    await expect(page.getByRole('main')).toContainText(expectedText);
  }
});
