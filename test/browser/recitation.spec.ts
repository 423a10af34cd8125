import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';
import { tapCountPad } from '../support/counting';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-08T22:00:00Z' }));

test('the card above the Index opens the due set and shows its progress', async ({ app, page }) => {
  await app.open();

  await page.getByTestId('due-set').click();
  await tapCountPad(page, 3);
  await app.getButton('Back').click();

  await expect(page.getByTestId('due-set')).toContainText('Before sleep');
  await expect(page.getByTestId('due-set')).toContainText('1 of 16');
});

test('a tap on the text counts', async ({ app, page }) => {
  await app.open('/recite/17');

  await page.getByTestId('recite-text').tap();

  await expect(page.getByTestId('count-value')).toHaveText('1');
});

test('scrolling a long text does not count', async ({ app, page, context }) => {
  await app.open('/recite/28');
  const getTextTop = async () => (await page.getByTestId('recite-text').boundingBox())!.y;
  const initialTop = await getTextTop();
  const session = await context.newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 200, y: 500 }],
  });
  for (const y of [460, 400, 340, 300]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: 200, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(getTextTop).toBeLessThan(initialTop);
  await expect(page.getByTestId('count-value')).toHaveText('0');
});

test('an arrow shows until a long text is scrolled to its end', async ({ app, page }) => {
  await app.open('/recite/28');
  await expect(page.getByTestId('scroll-hint')).toBeVisible();

  await app.getText('Bukhari 5017').scrollIntoViewIfNeeded();

  await expect(page.getByTestId('scroll-hint')).toBeHidden();
});

test('stray taps do not complete the next item', async ({ app, page }) => {
  await app.open('/recite/17');
  await page.clock.pauseAt('2027-01-08T22:10:00Z');

  await tapCountPad(page, 4);
  await page.clock.runFor(500);
  await expect(page.getByTestId('recite-position')).toHaveText('2 of 5');
  await tapCountPad(page, 1);

  await expect(page.getByTestId('count-value')).toHaveText('0');
  expect(await app.getVibrationPulses()).toEqual([1]);
});

test('taking back a completing tap returns to its item', async ({ app, page }) => {
  await app.open('/recite/17');
  await tapCountPad(page, 3);
  await expect(page.getByTestId('recite-position')).toHaveText('2 of 5');

  await app.getButton('Take back one').click();

  await expect(page.getByTestId('recite-position')).toHaveText('1 of 5');
  await expect(page.getByTestId('count-value')).toHaveText('2');
});

test('taking back after a skip removes the latest tap', async ({ app, page }) => {
  await app.open('/recite/27');
  await tapCountPad(page, 1);
  await expect(page.getByTestId('recite-position')).toHaveText('2 of 23');
  await tapCountPad(page, 2);
  await app.getButton('Skip').click();

  await app.getButton('Take back one').click();

  await expect(page.getByTestId('recite-position')).toHaveText('2 of 23');
  await expect(page.getByTestId('count-value')).toHaveText('1');
});

test('a skipped item stays unfinished and is offered at the end', async ({ app, page }) => {
  await app.open('/recite/10');
  await app.getButton('Skip').click();
  await expect(page.getByTestId('segment-skipped')).toHaveCount(1);
  await tapCountPad(page, 1);

  await page.getByTestId('unfinished-161').click();
  await tapCountPad(page, 1);

  await expect(app.getText('Set completed')).toBeVisible();
  expect(await app.getVibrationPulses()).toEqual([1, 3]);
});

test('a conditional item is labelled, and skipping it leaves the set complete', async ({
  app,
  page,
}) => {
  await app.open('/recite/96');
  await tapCountPad(page, 1);
  await expect(app.getText('Only when it applies')).toBeVisible();

  await app.getButton('Skip').click();

  await expect(app.getText('Set completed')).toBeVisible();
});

test('a set interrupted before midnight resumes at the same item and count', async ({
  app,
  page,
}) => {
  await app.open('/recite/27');
  await app.getButton('Skip').click();
  await tapCountPad(page, 2);

  await page.clock.setSystemTime('2027-01-09T00:30:00Z');
  await app.restart();

  await expect(page.getByTestId('recite-position')).toHaveText('2 of 23');
  await expect(page.getByTestId('count-value')).toHaveText('2');
});

test('a screen left open overnight starts the next sitting fresh', async ({ app, page }) => {
  await app.open('/recite/28');
  await tapCountPad(page, 3);
  await expect(page.getByTestId('recite-position')).toHaveText('2 of 16');

  await page.clock.setSystemTime('2027-01-09T22:00:00Z');
  await app.returnToForeground();

  await expect(page.getByTestId('recite-position')).toHaveText('1 of 16');
  await expect(page.getByTestId('count-value')).toHaveText('0');
});

test('"Start again" returns to the first item at zero', async ({ app, page }) => {
  await app.open('/recite/17');
  await tapCountPad(page, 3);
  await expect(page.getByTestId('recite-position')).toHaveText('2 of 5');

  await app.getButton('Start again').click();
  await page.getByTestId('confirm-yes').click();

  await expect(page.getByTestId('recite-position')).toHaveText('1 of 5');
  await expect(page.getByTestId('count-value')).toHaveText('0');
});

test('the favourites are recited newest first', async ({ app, page }) => {
  await app.open('/chapter/10');
  await page.getByTestId('star-161').click();
  await page.getByTestId('star-171').click();

  await app.open('/recite/favourites');
  await expect(page.getByTestId('recite-text')).toHaveText(getBookItem(171).textAr);
  await tapCountPad(page, 1);

  await expect(page.getByTestId('recite-text')).toHaveText(getBookItem(161).textAr);
});

for (const { locale, forwardKey, backwardKey, endTitle } of [
  {
    locale: 'en-GB',
    forwardKey: 'ArrowRight',
    backwardKey: 'ArrowLeft',
    endTitle: 'Set completed',
  },
  { locale: 'ar-SA', forwardKey: 'ArrowLeft', backwardKey: 'ArrowRight', endTitle: 'اكتمل الورد' },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a set is recited by keyboard alone', async ({ app, page }) => {
      const recitedText = page.getByTestId('recite-text');
      await page.clock.setSystemTime('2027-01-09T05:00:00Z');
      await app.open();
      await page.getByTestId('due-set').press('Enter');
      await expect(recitedText).toHaveText(getBookItem(11).textAr);
      await page.keyboard.press(forwardKey);
      await expect(recitedText).toHaveText(getBookItem(21).textAr);
      await page.keyboard.press(backwardKey);

      for (const itemId of [11, 21, 31, 41]) {
        await expect(recitedText).toHaveText(getBookItem(itemId).textAr);
        await page.clock.fastForward(600);
        await page.keyboard.press('Space');
      }

      await expect(app.getText(endTitle)).toBeVisible();
    });
  });
}
