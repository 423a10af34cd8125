import fc from 'fast-check';

import { splitDirectionBlocks } from '@/domain/text/direction-blocks';

it('splits where a line starts in the other direction', () => {
  expect(splitDirectionBlocks('سطر\nسطر line\nline سطر\nسطر')).toEqual([
    'سطر\nسطر line',
    'line سطر',
    'سطر',
  ]);
});

it('starts no block for a line without letters', () => {
  expect(splitDirectionBlocks('1.\nline\n\n33')).toEqual(['1.\nline\n\n33']);
});

it('loses no character', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aب1 \n') }), (text) => {
      expect(splitDirectionBlocks(text).join('\n')).toBe(text);
    }),
  );
});
