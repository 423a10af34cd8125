import { expect, test } from '../support/browser-test';
import { tapCountPad } from '../support/counting';

test('Check 6: the counter vibrates once at its target', async ({ app, page }) => {
  await app.open('/chapter/17');
  await page.getByTestId('item-331').getByRole('button', { name: 'Count', exact: true }).click();

  await tapCountPad(page, 3);
  await expect(app.getText('Completed')).toBeVisible();
  expect(await app.getVibrationPulses()).toEqual([1]);

  await tapCountPad(page, 1);
  await expect(page.getByTestId('count-value')).toHaveText('4');
  expect(await app.getVibrationPulses()).toEqual([1]);
});
