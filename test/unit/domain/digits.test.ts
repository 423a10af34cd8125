import fc from 'fast-check';

import { localizeDigits, parseWholeNumber } from '@/domain/text/digits';

test.each(['33', '٣٣', '۳۳', '३३', '৩৩', '３３', ' 33 ', '\u200F٣٣', '033'])(
  'parses %j as 33',
  (input) => {
    expect(parseWholeNumber(input)).toBe(33);
  },
);

test.each(['', ' ', '3.5', '٣٫٥', '-3', '1e3', '3 3', 'three'])('rejects %j', (input) => {
  expect(parseWholeNumber(input)).toBeNull();
});

test('parses every number that it displays', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => parseWholeNumber(localizeDigits(value, 'ar')) === value),
  );
});
