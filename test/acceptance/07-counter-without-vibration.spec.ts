import { expect, test } from '../support/browser-test';
import { tapCountPad } from '../support/counting';

test('Check 7: with vibration off the counter completes without vibrating', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: /^Vibration/ }).uncheck();
  await app.open('/counter?item=331');

  await tapCountPad(page, 3);

  await expect(app.getText('Completed')).toBeVisible();
  expect(await app.getVibrationPulses()).toEqual([]);
});
