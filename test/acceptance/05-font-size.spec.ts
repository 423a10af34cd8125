import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';

test('Check 5: font size 40 enlarges the chapter text, and survives a restart', async ({
  app,
  page,
}) => {
  const passage = app.getText(getBookItem(11).textAr);
  const slider = page.getByRole('slider', { name: 'Font size' });
  await app.open('/chapter/1');
  await expect(passage).toHaveCSS('font-size', '22px');

  await app.getButton('Back').click();
  await app.openTab('settings');
  await slider.press('End');
  await app.openTab('index');
  await page.getByTestId('chapter-1').click();
  await expect(passage).toHaveCSS('font-size', '40px');

  await app.restart();
  await expect(passage).toHaveCSS('font-size', '40px');
  await app.getButton('Back').click();
  await app.openTab('settings');
  await expect(slider).toHaveValue('40');
});
