import { QuranValidator } from 'quran-validator';
import { stringify } from 'yaml';
import { compileBook } from '../../../scripts/book/compile-book';
import { readContentFiles } from '../../../scripts/book/content-files';
import { formatFault } from '../../../scripts/book/fault';

const CHAPTER_FILE = 'chapters/001-sample.yaml';
const VALID_ITEM = { id: 11, text: 'بِسْمِ اللَّهِ.', meaning: 'In the name of Allah.' };

const mushaf = new QuranValidator();
const supportFiles = Object.fromEntries(
  Object.entries(readContentFiles('content')).filter(([file]) => !file.startsWith('chapters/')),
);

function createChapterYaml({ chapter = {}, entry = {}, item = {} } = {}) {
  return stringify({
    id: 1,
    title: { ar: 'باب', en: 'Sample' },
    topics: ['daily'],
    keywords: { ar: [], en: [], latin: [] },
    entries: [{ number: 1, sources: ['Muslim 1'], items: [{ ...VALID_ITEM, ...item }], ...entry }],
    ...chapter,
  });
}

function compileSample(chapterYaml: string, otherFiles = {}) {
  const files = { ...supportFiles, [CHAPTER_FILE]: chapterYaml, ...otherFiles };
  const { book, faults } = compileBook(files, mushaf, { chapterCount: 1, entryCount: 1 });
  return { book, messages: faults.map(formatFault) };
}

test('a valid chapter builds', () => {
  const { book, messages } = compileSample(createChapterYaml());
  expect(messages).toEqual([]);
  expect(book!.items).toHaveLength(1);
});

test('a BOM and CRLF line ends give the same book', () => {
  const yaml = createChapterYaml();
  expect(compileSample(`\uFEFF${yaml.replaceAll('\n', '\r\n')}`)).toEqual(compileSample(yaml));
});

test('line breaks within a text become single spaces', () => {
  const { book } = compileSample(createChapterYaml({ item: { text: 'بِسْمِ \nاللَّهِ.\n' } }));
  expect(book!.items[0].textAr).toBe(VALID_ITEM.text);
});

test.each([
  ['an unknown key', { repeats: 3 }, 'repeats must be removed'],
  [
    'an unknown nested key',
    { note: { ar: 'سرا', en: 'Quietly', fr: 'Bas' } },
    'fr must be removed',
  ],
  ['an HTML entity', { meaning: 'In&nbsp;the name' }, 'HTML entities'],
  ['a presentation-form letter', { text: '\uFEFB' }, 'presentation-form letters'],
  ['an invisible character', { text: 'بِسْمِ\u200F' }, 'invisible characters'],
  ['tatweel', { text: 'بِسْـمِ' }, 'tatweel'],
  ['Latin letters in the text', { text: 'بِسْمِ اللَّهِ three times' }, 'not allowed: three'],
  ['digits in the text', { text: 'بِسْمِ اللَّهِ ٣' }, 'not allowed: ٣'],
  ['"three times" in the text', { text: 'بِسْمِ اللَّهِ ثَلَاثَ مَرَّاتٍ.' }, 'a count'],
  ['"thrice" in the text', { text: 'بِسْمِ اللَّهِ ثَلَاثًا.' }, 'a count'],
  ['"a hundred times" in the text', { text: 'بِسْمِ اللَّهِ مِائَةَ مَرَّةٍ.' }, 'a count'],
  ['an unvocalised word', { text: 'بسم اللَّهِ.' }, 'misplaced mark: بسم'],
  ['a missing sukun', { text: 'الحَمْدُ.' }, 'misplaced mark: الحَمْدُ'],
  ['two vowels on a letter', { text: 'لَكَ\u064F.' }, 'misplaced mark'],
  ['a missing helping vowel', { text: 'مِنْ النَّارِ.' }, 'helping vowel'],
  ['a slot without a label', { text: '[فُلَانٍ]' }, 'not allowed: ['],
  ['a missing meaning', { meaning: undefined }, 'meaning must be a string'],
  ['a blank meaning', { meaning: ' ' }, 'meaning must be non-empty'],
  ['a note without English', { note: { ar: 'سرا' } }, 'note.en must be a string'],
  ['a virtue without English', { virtue: { ar: 'فضل' } }, 'virtue.en must be a string'],
  ['a repeat of 0', { repeat: 0 }, 'repeat must be positive'],
  ['different tags in the meaning', { text: '<112>', meaning: '<113>' }, 'expected [112]'],
  ['a malformed tag', { text: '<2;255>', meaning: '<2;255>' }, 'not a valid tag'],
  ['a verse that does not exist', { text: '<112:1-5>', meaning: '<112:1-5>' }, "not in the Qur'an"],
  ['an excerpt past the end of its verse', { text: '<2:201@4-15>' }, "not in the Qur'an"],
  ['an excerpt without a plain form', { text: '<2:201@4-5>' }, 'no plain form'],
  ['a verse without a meaning', { text: '<2:2>', meaning: '<2:2>' }, 'needs verse 2'],
  ['an occasion of another chapter', { occasions: ['morning'] }, 'does not apply to chapter 1'],
  ['oncePerDay without occasions', { oncePerDay: true }, 'does not apply to chapter 1'],
  ['a source that its entry lacks', { sources: ['Muslim 2'] }, "not among the entry's sources"],
])('an item with %s fails with its file, id and cause', (_fault, item, cause) => {
  const { book, messages } = compileSample(createChapterYaml({ item }));
  expect(book).toBeNull();
  expect(messages[0]).toContain(`content/${CHAPTER_FILE}: item 11: `);
  expect(messages[0]).toContain(cause);
});

test.each([
  ['no source', { sources: [] }, /entry 1: .*sources must be non-empty/],
  ['an empty source', { sources: [''] }, /entry 1: .*must be non-empty/],
  ['an unknown source', { sources: ['Muslin 1'] }, /entry 1: source "Muslin 1"/],
  ['an uncited unchecked source', { uncheckedSources: ['Ahmad 1'] }, /entry 1: uncheckedSources/],
  ['a repeated id', { items: [VALID_ITEM, VALID_ITEM] }, /item 11: id is repeated/],
  [
    "another entry's id",
    { items: [{ ...VALID_ITEM, id: 21 }] },
    /item 21: id must be from 11 to 19/,
  ],
  [
    'a skipped number',
    { number: 2, items: [{ ...VALID_ITEM, id: 21 }] },
    /entry 2: expected entry 1/,
  ],
])('an entry with %s fails', (_fault, entry, expected) => {
  expect(compileSample(createChapterYaml({ entry })).messages[0]).toMatch(expected);
});

test('a skipped chapter fails', () => {
  const { messages } = compileSample(createChapterYaml({ chapter: { id: 2 } }));
  expect(messages).toContain(`content/${CHAPTER_FILE}: chapter 2: expected chapter 1`);
});

test('a missing last chapter fails', () => {
  const { faults } = compileBook(supportFiles, mushaf, { chapterCount: 1, entryCount: 1 });
  expect(faults[0].cause).toBe('the last chapter is 0, expected 1');
});

test('a YAML syntax error fails with its file and line', () => {
  expect(compileSample('id: 1\nid: 2\n').messages[0]).toMatch(/001-sample\.yaml: .* line 2/);
});

test('the faults of every item are listed', () => {
  const items = [
    { ...VALID_ITEM, text: 'بسم' },
    { ...VALID_ITEM, id: 12, occasions: ['fajr'] },
  ];
  expect(compileSample(createChapterYaml({ entry: { items } })).messages).toEqual([
    expect.stringContaining('item 11'),
    expect.stringContaining('item 12'),
  ]);
});

describe("a verse's plain form", () => {
  function compileWithEditedSurah(original: string, replacement: string) {
    const surahYaml = supportFiles['quran/003.yaml'].replace(original, replacement);
    return compileSample(createChapterYaml(), { 'quran/003.yaml': surahYaml });
  }

  test('fails when "fought" in 3:195 loses its alef and becomes "were killed"', () => {
    expect(compileWithEditedSurah('وقاتلوا', 'وقتلوا').messages).toEqual([
      'content/quran/003.yaml: 3:195: plain has وقتلوا where textSimple has وقاتلوا',
    ]);
  });

  test('fails when a word is missing', () => {
    expect(compileWithEditedSurah('يغرنك', '').messages).toEqual([
      'content/quran/003.yaml: 3:196: plain has 6 words, textSimple has 7',
    ]);
  });
});
