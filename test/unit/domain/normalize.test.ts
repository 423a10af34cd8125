import fc from 'fast-check';

import { normalizeForSearch, normalizeTokens } from '@/domain/text/normalize';

describe('normalizeForSearch', () => {
  it.each([
    ['diacritics', 'الصَّبَاحِ', 'الصباح'],
    ['tatweel', 'الصبـــاح', 'الصباح'],
    ['alef forms', 'أ إ آ ٱ', 'ا ا ا ا'],
    ['seated hamzas', 'رؤية الصائم', 'رويه الصايم'],
    ['the hamza on the line', 'دعاء المساء', 'دعا المسا'],
    ['taa marbuta', 'الاستخارة', 'الاستخاره'],
    ['alef maqsura', 'على', 'علي'],
    ['Persian letters', 'اذکار المریض', 'اذكار المريض'],
    ['Urdu letters', 'اللہ صلاۃ', 'الله صلاه'],
    ['presentation forms', 'ﻻ ﷲ', 'لا الله'],
    ['direction marks', '\u200Fالن\u200Dوم\uFEFF', 'النوم'],
    ['digits', '٢٧ ۹۶', '27 96'],
    ['case and accents', 'Subḥāna SÃO Łódź', 'subhana sao lodz'],
    ['apostrophes', "as'aluka aʿūdhu du’a", 'asaluka audhu dua'],
    ['punctuation and line ends', ' له،\r\nله. (al-mulk) ', 'له له al mulk'],
    ['emoji', '🤲🏽 ❤️', ''],
  ])('folds %s', (_kind, text, expected) => {
    expect(normalizeForSearch(text)).toBe(expected);
  });

  it('does not split a word at the vowel signs of other scripts', () => {
    expect(normalizeForSearch('दुआ')).toBe('दुआ');
  });
});

describe('normalizeTokens', () => {
  it('equals normalizing each token separately', () => {
    const token = fc.string({ unit: fc.constantFrom(...'aÉأءّة-’،ﷺ٣🤲') });
    fc.assert(
      fc.property(fc.array(token), (tokens) => {
        expect(normalizeTokens(tokens)).toEqual(tokens.map(normalizeForSearch));
      }),
    );
  });
});
