import fc from 'fast-check';

import { SearchEngine } from '@/domain/search/search-engine';

import { book, getBookItem } from '../../support/book';
import { createIndexedEngine, hasChapterInTopThree, listChapterIds } from './indexed-engine';

const engine = createIndexedEngine();

function getMiddleWords(text, wordCount) {
  const words = text.split(' ').filter((word) => /\p{L}/u.test(word));
  const start = Math.max(0, Math.floor((words.length - wordCount) / 2));
  return words.slice(start, start + wordCount).join(' ');
}

describe('an expected chapter is among the first three results', () => {
  it.each([
    ['an unvocalised word', 'الصباح', [27]],
    ['diacritics', 'الصَّبَاحِ', [27]],
    ['tatweel', 'الصبـــاح', [27]],
    ['dropped hamzas', 'اذكار المسا', [27]],
    ['dropped hamzas', 'دعا السفر', [96]],
    ['Persian letters', 'اذکار النوم', [28]],
    ['Persian letters', 'المریض', [49, 50, 51]],
    ['ha in place of taa marbuta', 'الاستخاره', [26]],
    ['a dropped article', 'استخارة', [26]],
    ['an attached particle', 'للاستخارة', [26]],
    ['reordered words', 'السفر دعاء', [96]],
    ['a stop word that the title lacks', 'دعاء النوم', [28]],
    ['non-adjacent title words', 'بعد الصلاة', [25]],
    ['an unfinished word', 'الوضو', [8, 9]],
    ['a wrong letter', 'الاستيقاض', [1]],
    ['swapped letters', 'mornign', [27]],
    ['a missing space', 'اذكارالنوم', [28]],
    [
      'dropped commas',
      'لا اله الا الله وحده لا شريك له له الملك',
      [1, 25, 27, 98, 105, 118, 119, 130],
    ],
    ['a verse in ordinary spelling', 'امن الرسول بما انزل اليه', [28]],
    ['a verse in ordinary spelling', 'خلق السماوات والارض واختلاف الليل', [1]],
    ['an item name', 'اية الكرسي', [25, 27, 28]],
    ['an item name', 'سيد الاستغفار', [27]],
    ['an item name', 'سورة الملك', [28]],
    ['an Arabic keyword', 'الحمام', [6, 7]],
    ['an Arabic keyword', 'الاكل', [69, 70]],
    ['an Arabic keyword', 'السيارة', [95]],
    ['an Arabic keyword', 'الزواج', [79, 80]],
    ['an Arabic keyword', 'صلاة الجنازة', [55, 56]],
    ['a chapter number', '٢٧', [27]],
    ['a chapter number', '96', [96]],
    ['a chapter number', 'chapter ۹۶', [96]],
    ['an English title word', 'morning', [27]],
    ['an English inflection in capitals', 'SLEEPING', [28]],
    ['English stop words', 'dua for travel', [95, 96]],
    ['an English keyword', 'anxiety', [34, 35]],
    ['an English keyword', 'toilet', [6, 7]],
    ['an English keyword', 'exam', [43]],
    ['Latin spelling', 'istikhara', [26]],
    ['Latin spelling', 'wudhu', [8, 9]],
    ['Latin spelling', 'ayatul kursi', [25, 27, 28]],
    ['Latin spelling', 'subhanallah wa bihamdihi', [27, 130]],
  ])('with %s: %s', (_kind, query, expectedIds) => {
    expect(hasChapterInTopThree(engine, query, expectedIds)).toBe(true);
  });
});

describe('the whole book', () => {
  it.each(['titleAr', 'titleEn'])('ranks every chapter first for its %s', (field) => {
    const missed = book.chapters.filter(
      (chapter) => listChapterIds(engine, chapter[field])[0] !== chapter.id,
    );
    expect(missed.map((chapter) => chapter[field])).toEqual([]);
  });

  it.each(['titleAr', 'titleEn'])('has results at every keystroke of every %s', (field) => {
    const prefixes = book.chapters.flatMap((chapter) =>
      [...chapter[field]].map((_letter, index) => chapter[field].slice(0, index + 1)),
    );
    expect([...new Set(prefixes)].filter((prefix) => !engine.search(prefix)[0])).toEqual([]);
  });

  it.each(['textPlain', 'meaning', 'transliteration'])(
    'finds the chapter of every item by five words of its %s',
    (field) => {
      const missed = book.items
        .filter((item) => item[field] !== null)
        .map((item) => ({ chapterId: item.chapterId, query: getMiddleWords(item[field], 5) }))
        .filter(({ chapterId, query }) => !listChapterIds(engine, query).includes(chapterId));
      expect(missed).toEqual([]);
    },
  );
});

describe('a result', () => {
  it.each([
    ['number', '96', 96, null],
    ['title', 'evening', 27, null],
    ['keyword', 'exam', 43, null],
    ['name', 'سيد الاستغفار', 27, 791],
    ['text', 'خلقتني وانا عبدك', 27, 791],
    ['meaning', 'I hold to your covenant', 27, 791],
    ['transliteration', 'khalaqtani wa ana abduka', 27, 791],
  ])('says that the %s matched, and where to open', (field, query, chapterId, itemId) => {
    expect(engine.search(query)[0]).toMatchObject({ field, chapterId, itemId });
  });

  it.each([
    ['أذكار المساء', 27, 'evening'],
    ['after fajr', 25, 'fajr'],
    ['morning and evening', 27, null],
  ])('for "%s" opens chapter %i on the occasion %s', (query, chapterId, occasion) => {
    expect(engine.search(query)).toContainEqual(expect.objectContaining({ chapterId, occasion }));
  });

  it('is the only one of its chapter', () => {
    const chapterIds = listChapterIds(engine, 'اللهم');
    expect(chapterIds.length).toBeGreaterThan(30);
    expect(new Set(chapterIds).size).toBe(chapterIds.length);
  });

  it('matches a pasted phrase across the end of a verse', () => {
    expect(engine.search('قل هو الله أحد ۝١ الله الصمد')[0].terms).toEqual([
      'قل هو الله احد الله الصمد',
    ]);
  });
});

describe('transliteration', () => {
  it.each([
    ['other vowels', 'radeeto billahe rabban', 871],
    ['z for d', 'razitu billahi rabban', 871],
    ['other word boundaries', 'raditubillahi rabban wabil islami', 871],
    ['dropped case endings', 'raditu billah rabb wa bil islam', 871],
    ['an unassimilated article', 'fatir al samawat wal ard rabba kulli', 851],
    ['th for dh', 'abu u bithanbi faghfir li', 791],
  ])('matches with %s', (_kind, query, itemId) => {
    expect(engine.search(query).slice(0, 3)).toContainEqual(
      expect.objectContaining({ field: 'transliteration', itemId }),
    );
  });
});

describe('input that is not a query', () => {
  it.each([
    'zzzz',
    '%',
    '.*',
    '',
    '  ',
    '(',
    '\\',
    '🤲🤲',
    'qwerty',
    'شسيب',
    'dua for zzzz',
    '__proto__',
  ])('finds nothing for %j', (query) => {
    expect(engine.search(query)).toEqual([]);
  });

  it.each(['z', 'zx ', '🤲', '.*'])('finds nothing for 10,000 repetitions of %j', (text) => {
    expect(engine.search(text.repeat(10_000))).toEqual([]);
  });

  it('answers 10,000 pasted characters from their beginning', () => {
    const { textAr } = getBookItem(741);
    expect(listChapterIds(engine, textAr.repeat(30).slice(0, 10_000))[0]).toBe(26);
  });

  it('never throws', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(() => engine.search(query)).not.toThrow();
      }),
    );
  });
});

it('answers from the titles before the rest is indexed', () => {
  const partialEngine = new SearchEngine(book);
  for (let step = 0; step < 2 * book.chapters.length; step++) partialEngine.indexNext();
  expect(listChapterIds(partialEngine, 'الصباح')).toEqual([27]);
});
