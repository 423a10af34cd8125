import fc from 'fast-check';

import { getNextLayout, INITIAL_PICTURE_LAYOUT } from '@/domain/sharing/picture-layout';

function fitPicture(measureHeight) {
  let layout = INITIAL_PICTURE_LAYOUT;
  while (layout.status === 'measuring') {
    layout = getNextLayout(layout.fontSize, measureHeight(layout.fontSize));
  }
  return layout;
}

it('keeps the largest size for a square that pixel rounding made slightly taller', () => {
  expect(fitPicture(() => 540.19)).toMatchObject({ status: 'fitted', fontSize: 44 });
});

it('picks the largest size that fits', () => {
  expect(fitPicture((fontSize) => fontSize * 30)).toEqual({
    status: 'fitted',
    fontSize: 26,
    height: 780,
  });
});

it('rejects exactly the texts that are too tall at size 20', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 }), (heightPerPoint) => {
      const { status } = fitPicture((fontSize) => fontSize * heightPerPoint);
      expect(status).toBe(20 * heightPerPoint > 1170 ? 'tooLong' : 'fitted');
    }),
  );
});
