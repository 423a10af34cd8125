import { getBookItem } from '../support/book';
import { expect, test } from '../support/browser-test';
import { tapCountPad } from '../support/counting';

// Longer than the pauses that absorb a stray tap between two items.
const READING_TIME_MS = 600;

const AFTER_EVERY_PRAYER = '661×3 662 671×3 672 681 691×33 692×33 693×33 694 701 702 703 711';

/** Each step is an item id and its count. The times are in London, without a location set. */
const DAILY_SETS = [
  {
    title: 'Morning remembrances',
    route: '/recite/27',
    time: '08:00',
    steps:
      '751 761×3 762×3 763×3 771 781 791 801×4 811 821×3 831×7 841 851 861×3 871×3 881 891 901 911×100 921×10 931×100 941×3 951 961×100 981×10',
  },
  {
    title: 'Evening remembrances',
    route: '/recite/27',
    time: '16:00',
    steps:
      '751 761×3 762×3 763×3 772 782 791 802×4 812 821×3 831×7 841 851 861×3 871×3 881 892 902 911×100 921×10 961×100 971×3 981×10',
  },
  {
    title: 'After Fajr',
    route: '/recite/25',
    time: '06:30',
    steps: `${AFTER_EVERY_PRAYER} 721×10 731`,
  },
  { title: 'After Dhuhr', route: '/recite/25', time: '12:30', steps: AFTER_EVERY_PRAYER },
  {
    title: 'Before sleep',
    route: '/recite/28',
    time: '22:00',
    steps:
      '991×3 1001 1011 1021 1031 1041×3 1051 1061×33 1062×33 1063×34 1071 1081 1091 1101 1102 1111',
  },
];

for (const { title, route, time, steps } of DAILY_SETS) {
  test(`"${title}" is completed by tapping alone`, async ({ app, page }) => {
    const expectedSteps = steps.split(' ').map((step) => step.split('×').map(Number));
    await page.clock.install({ time: `2027-01-08T${time}:00Z` });
    await app.open(route);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);

    for (const [index, [itemId, count = 1]] of expectedSteps.entries()) {
      await expect(page.getByTestId('recite-position')).toHaveText(
        `${index + 1} of ${expectedSteps.length}`,
      );
      await expect(page.getByTestId('recite-text')).toHaveText(getBookItem(itemId).textAr);
      await page.clock.fastForward(READING_TIME_MS);
      await tapCountPad(page, count - 1);
      expect(await app.getVibrationPulses()).toHaveLength(index);
      await tapCountPad(page, 1);
      await page.clock.fastForward(READING_TIME_MS);
    }

    await expect(app.getText('Set completed')).toBeVisible();
    expect(await app.getVibrationPulses()).toEqual([...expectedSteps.slice(1).map(() => 1), 3]);
  });
}
