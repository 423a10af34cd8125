import fc from 'fast-check';

import { parseCustomItemInput } from '@/domain/custom-items/custom-item-input';

function parseInput(fields) {
  return parseCustomItemInput({ text: 'نص', repeat: '1', title: '', source: '', ...fields });
}

it('stores a blank title and source as null', () => {
  expect(parseInput({ title: ' ', source: '\u200F' }).values).toEqual({
    text: 'نص',
    repeat: 1,
    title: null,
    source: null,
  });
});

it.each(['', ' \n\t', '\u200F\u200B', '\uFEFF', '\0'])('rejects the blank text %j', (text) => {
  expect(parseInput({ text })).toEqual({ values: null, errors: { text: { kind: 'blank' } } });
});

describe.each([
  ['text', 5000],
  ['title', 80],
  ['source', 200],
])('the %s', (field, maxLength) => {
  it(`may have ${maxLength} characters, not counting surrounding spaces`, () => {
    const { values } = parseInput({ [field]: ` ${'ب'.repeat(maxLength)}\n` });
    expect(values[field]).toHaveLength(maxLength);
  });

  it(`may not have ${maxLength + 1} characters`, () => {
    expect(parseInput({ [field]: 'ب'.repeat(maxLength + 1) })).toEqual({
      values: null,
      errors: { [field]: { kind: 'tooLong', length: maxLength + 1, maxLength } },
    });
  });
});

it.each(['33', '٣٣', '۳۳', ' 033 ', '\u200F٣٣'])('reads the count %j as 33', (repeat) => {
  expect(parseInput({ repeat }).values.repeat).toBe(33);
});

it.each(['', '0', '10000', '-1', '1.5', '1e3', 'three'])('rejects the count %j', (repeat) => {
  expect(parseInput({ repeat }).errors).toEqual({ repeat: { kind: 'invalidCount' } });
});

it('reports every invalid field at once', () => {
  const { errors } = parseInput({ text: '', repeat: '', title: 'a'.repeat(81) });
  expect(Object.keys(errors)).toEqual(['text', 'repeat', 'title']);
});

it('cleans the BOM and line ends of pasted text', () => {
  expect(parseInput({ text: '\uFEFFa\r\n\r\nb\rc\r\n' }).values.text).toBe('a\n\nb\nc');
});

it('joins a pasted title into one line', () => {
  expect(parseInput({ title: 'For  my\r\nparents' }).values.title).toBe('For my parents');
});

it.each([
  '<b>a</b> &amp; {count} [slot] %s',
  "'); DROP TABLE custom_items; --",
  'ب\u0651\u0650 ب\u0650\u0651',
  'می\u200Cخواهم 👨\u200D👩\u200D👧',
])('leaves %j unchanged', (text) => {
  expect(parseInput({ text }).values.text).toBe(text);
});

it('gives the same values when a saved item is saved again', () => {
  const typedString = fc.string({ unit: fc.constantFrom(...'aبِ \t\r\n\0\u200F\uFEFF') });
  fc.assert(
    fc.property(typedString, typedString, (text, title) => {
      const { values } = parseInput({ text, title });
      fc.pre(values !== null);
      expect(parseInput({ text: values.text, title: values.title ?? '' }).values).toEqual(values);
    }),
  );
});
