import { createSnippet } from '@/domain/search/snippet';

function formatSnippet(text, terms, field = 'text') {
  return createSnippet({ field, chapterId: 1, itemId: 11, text, terms })
    .map((part) => (part.isMatch ? `<${part.text}>` : part.text))
    .join(' ');
}

it('highlights a whole word with its marks and punctuation', () => {
  expect(formatSnippet('لَهُ الْمُلْكُ، وَلَهُ', ['الملك'])).toBe('لَهُ <الْمُلْكُ،> وَلَهُ');
});

it('highlights a phrase but not its words elsewhere', () => {
  expect(formatSnippet('لا شريك له له الملك', ['له الملك'])).toBe('لا شريك له <له الملك>');
});

it('highlights a hyphenated word whole', () => {
  expect(formatSnippet('Surat al-Mulk', ['mulk'], 'name')).toBe('Surat <al-Mulk>');
});

it('highlights a transliteration by its phonetic key', () => {
  expect(formatSnippet('Aʿūdhu billāh', ['auzu'], 'transliteration')).toBe('<Aʿūdhu> billāh');
});

it('omits verse brackets and numbers', () => {
  expect(formatSnippet('﴿الله أحد ۝١ الله الصمد ۝٢﴾', ['الصمد'])).toBe('الله أحد الله <الصمد>');
});

it('cuts a long text around its first match', () => {
  const text = Array.from({ length: 40 }, (_, index) => index).join(' ');
  expect(formatSnippet(text, ['20'])).toBe('… 17 18 19 <20> 21 22 23 24 25 26 27 28 29 30 …');
});
