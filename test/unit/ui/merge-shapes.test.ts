import { mergeShapes } from '../../../scripts/glyphs/merge-shapes';

test('a path that starts with a relative move still starts from the origin', () => {
  const path = mergeShapes([
    ['line', { x1: '1', y1: '2', x2: '3', y2: '4' }],
    ['path', { d: 'm5 6 1 1' }],
  ]);

  expect(path).toBe('M1 2L3 4M0 0m5 6 1 1');
});

test('an unsupported shape fails the build instead of vanishing from the icon', () => {
  expect(() => mergeShapes([['polygon', { points: '0 0 1 1' }]])).toThrow('"polygon"');
});
