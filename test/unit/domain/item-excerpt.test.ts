import { createExcerpt } from '@/domain/book/item-excerpt';

it('joins the lines of a short text', () => {
  expect(createExcerpt('one\n\ntwo', 7)).toBe('one two');
});

it('ends a long text between words', () => {
  expect(createExcerpt('one two three', 10)).toBe('one two…');
});

it('shortens a text that has no spaces', () => {
  expect(createExcerpt('abcdefgh', 5)).toBe('abcde…');
});

it('stops before a line in the other direction', () => {
  expect(createExcerpt('سطر\nline', 40)).toBe('سطر');
});
