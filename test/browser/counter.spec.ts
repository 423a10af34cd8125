import { expect, test } from '../support/browser-test';
import { tapCountPad } from '../support/counting';
import { tapWithOverlap } from '../support/gestures';

test('200 quick taps survive an immediate reload', async ({ app, page }) => {
  await app.open('/counter');

  await tapCountPad(page, 200);
  await app.restart();

  await expect(page.getByTestId('count-value')).toHaveText('200');
});

test('200 taps in one burst survive closing the tab', async ({ app, page, context }) => {
  await app.open('/counter?item=331');

  await page.getByTestId('count-pad').evaluate((pad: HTMLElement) => {
    for (let index = 0; index < 200; index++) pad.click();
  });
  await page.close();

  const nextPage = await context.newPage();
  await nextPage.goto('/counter?item=331');
  await expect(nextPage.getByTestId('count-value')).toHaveText('200');
});

for (const testId of ['count-pad', 'recite-text']) {
  test(`a tap on the pad counts while a finger is still on ${testId}`, async ({ app, page }) => {
    await app.open('/counter?item=331');

    await tapWithOverlap(page.getByTestId(testId), page.getByTestId('count-pad'));

    await expect(page.getByTestId('count-value')).toHaveText('2');
  });
}

test('counting past the target keeps a full ring and vibrates once', async ({ app, page }) => {
  await app.open('/counter?item=331');

  await tapCountPad(page, 5);

  await expect(page.getByTestId('count-pad')).toHaveAccessibleDescription('5 Completed');
  await expect(page.getByTestId('ring-progress')).toHaveAttribute('stroke-dashoffset', '0');
  expect(await app.getVibrationPulses()).toEqual([1]);
});

test('"Take back one" subtracts a tap', async ({ app, page }) => {
  await app.open('/counter');
  await tapCountPad(page, 3);

  await app.getButton('Take back one').click();

  await expect(page.getByTestId('count-value')).toHaveText('2');
});

test('a reset happens only once it is confirmed', async ({ app, page }) => {
  await app.open('/counter');
  await tapCountPad(page, 3);

  await app.getButton('Reset').click();
  await app.getButton('Cancel').click();
  await expect(page.getByTestId('count-value')).toHaveText('3');

  await app.getButton('Reset').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('count-value')).toHaveText('0');
});

test('the target editor takes Arabic digits', async ({ app, page }) => {
  await app.open('/counter');
  await app.getButton('Target: 33').click();

  await page.getByRole('textbox', { name: 'Target' }).fill('٧٠');
  await app.getButton('Save').click();

  await expect(app.getText('of 70')).toBeVisible();
});

test('the target editor refuses an invalid target and keeps the old one', async ({ app, page }) => {
  await app.open('/counter');
  await app.getButton('Target: 33').click();

  for (const input of ['0', '10000', '3.5', '']) {
    await page.getByRole('textbox', { name: 'Target' }).fill(input);
    await app.getButton('Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 9999.');
  }

  await page.keyboard.press('Escape');
  await expect(app.getText('of 33')).toBeVisible();
});
