import type { Locator } from '@playwright/test';

import { book } from '../../support/book';
import { expect, test } from '../../support/browser-test';

const longestItem = book.items.reduce((longest, item) =>
  item.textAr.length > longest.textAr.length ? item : longest,
);

/** Scrolls to the end of `passage`, and hit-tests the corners of its last word. */
function isLastWordReachable(passage: Locator) {
  return passage.evaluate((element) => {
    element.scrollIntoView({ block: 'end' });
    const lastWordPattern = /\p{L}[\p{L}\p{M}]*(?=\P{L}*$)/u;
    const textNode = [...element.childNodes].findLast((node) =>
      lastWordPattern.test(node.nodeValue ?? ''),
    )!;
    const { index, 0: word } = lastWordPattern.exec(textNode.nodeValue!)!;
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    return [
      document.elementFromPoint(left + 1, top + 1),
      document.elementFromPoint(right - 1, bottom - 1),
    ].every((hitElement) => element.contains(hitElement));
  });
}

test.use({ viewport: { width: 320, height: 568 } });

for (const fontName of ['Noto Naskh', 'Amiri', 'Scheherazade']) {
  test(`the longest item's last word and the tap area can be reached in ${fontName} at size 40`, async ({
    app,
    page,
  }) => {
    await app.open('/settings');
    await page.getByRole('radio', { name: fontName }).click();
    await page.getByRole('slider').press('End');
    await expect(page.getByTestId('font-size-value')).toHaveText('40');

    await app.open(`/counter?item=${longestItem.id}`);

    const passage = page.getByTestId('recite-text');
    expect(await passage.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
    expect(await isLastWordReachable(passage)).toBe(true);
    await expect(page.getByTestId('count-pad')).toBeInViewport({ ratio: 1 });
  });
}
