import { QuranValidator } from 'quran-validator';
import type { Occasion } from '@/domain/book/occasion';
import { compileBook, PRINTED_BOOK_SIZE } from '../../../scripts/book/compile-book';
import { readContentFiles } from '../../../scripts/book/content-files';
import publishedItemIds from './published-item-ids.json';

const mushaf = new QuranValidator();
const { book, faults } = compileBook(readContentFiles('content'), mushaf, PRINTED_BOOK_SIZE);

function getItem(id: number) {
  return book!.items.find((item) => item.id === id)!;
}

function listItems(chapterId: number, occasion: Occasion) {
  return book!.items
    .filter((item) => item.chapterId === chapterId)
    .filter(({ occasions }) => occasions.length === 0 || occasions.includes(occasion));
}

test('the content has no faults', () => {
  expect(faults).toEqual([]);
});

// Favourites and counts are stored by item id: add to the list, but never remove or move an id.
test('every published item id keeps its entry number', () => {
  const itemIdsByEntry: Record<number, number[]> = {};
  for (const { id, number } of book!.items) (itemIdsByEntry[number] ??= []).push(id);
  expect(itemIdsByEntry).toEqual(publishedItemIds);
});

describe('occasions', () => {
  test('entry 77 in the evening is wholly in the evening wording', () => {
    const item = listItems(27, 'evening').find(({ number }) => number === 77)!;
    const words = item.textPlain.match(/\p{L}+/gu)!;
    expect(words[0]).toBe('أمسينا');
    expect(words.filter((word) => word === 'الليلة')).toHaveLength(2);
    expect(words.filter((word) => word === 'بعدها')).toHaveLength(2);
    expect(words).not.toContain('بعده');
  });

  test.each([
    [27, 'morning', [93, 94, 95]],
    [27, 'evening', [97]],
    [25, 'fajr', [72, 73]],
    [25, 'maghrib', [72]],
    [25, 'dhuhr', []],
  ] as const)(
    'chapter %i at %s has, of the restricted entries, %j',
    (chapterId, occasion, expected) => {
      const restrictedEntries = [72, 73, 93, 94, 95, 97];
      const numbers = listItems(chapterId, occasion).map(({ number }) => number);
      expect(numbers.filter((number) => restrictedEntries.includes(number))).toEqual(expected);
    },
  );
});

test.each([
  ['textPlain', 'marks', /[\p{M}\u0640\u0671\u06E5\u06E6]/u],
  ['textAr', 'tags, slot labels, hizb signs or line breaks', /[<>|a-z۞\n]/],
  ['textAr', 'a breaking space before a sign', / [\p{M}۝۩]/u],
  ['searchKey', 'anything but Arabic letters', /[^\u0621-\u064A ]/],
  ['meaning', 'tags or line breaks', /[<>\n]/],
  ['referenceAr', 'Latin letters or digits', /\w/],
  ['transliteration', 'a character outside the scheme', /[^a-zāīūḥṣḍṭẓʿʾ\d\s,.;:?!()[\]-]/i],
] as const)('no %s has %s', (field, _description, pattern) => {
  const faultyItems = book!.items.filter((item) => pattern.test(item[field] ?? ''));
  expect(faultyItems.map(({ id }) => id)).toEqual([]);
});

test('exactly the recited items have a transliteration', () => {
  expect(book!.items.filter((item) => item.transliteration)).toEqual(
    book!.items.filter((item) => item.kind === 'recitation'),
  );
});

test('a source is given in both languages', () => {
  expect(getItem(251)).toMatchObject({
    reference: 'Bukhari 614; Bayhaqi 1/410',
    referenceAr: 'البخاري ٦١٤؛ البيهقي ١/٤١٠',
  });
});

test('a slot shows its Arabic in the text and its label in the transliteration', () => {
  expect(getItem(1551).textPlain).toContain('[لفلان]');
  expect(getItem(1551).transliteration).toContain('li-[name]');
});

describe('passages', () => {
  test("a verse is the package's text, bracketed and numbered", () => {
    const text = getItem(711).textAr.replaceAll('\u00A0', ' ');
    expect(text).toBe(`﴿${mushaf.getVerse(2, 255)!.text} ۝٢٥٥﴾`);
  });

  test('a passage is listed and cited', () => {
    expect(getItem(1011)).toMatchObject({
      quran: ['2:285-286'],
      quranReference: { ar: 'سورة البقرة: ٢٨٥–٢٨٦', en: 'Surah al-Baqarah (2:285–286)' },
    });
  });

  test('a whole surah opens with an unnumbered basmala', () => {
    expect(getItem(701).textPlain).toMatch(/^﴿بسم الله الرحمن الرحيم﴾ ﴿قل هو الله أحد\u00A0\(١\) /);
  });

  test('a search key runs across verse ends', () => {
    expect(getItem(701).searchKey).toContain('قل هو الله احد الله الصمد');
  });

  test('an excerpt is numbered at each verse end that it reaches', () => {
    expect(getItem(2061).textPlain).toContain(
      '﴿سبحان الذي سخر لنا هذا وما كنا له مقرنين\u00A0(١٣) وإنا إلى ربنا لمنقلبون\u00A0(١٤)﴾',
    );
  });

  test('an excerpt that stops within a verse has no number', () => {
    expect(getItem(2361).textPlain).toContain('﴿إن الصفا والمروة من شعائر الله﴾');
  });

  test('an excerpt is cited but not listed as a passage', () => {
    expect(getItem(2361)).toMatchObject({
      quran: [],
      quranReference: { en: 'Surah al-Baqarah (2:158)' },
    });
  });
});
