import type { BookItem } from '@/domain/book/book';
import { stripDiacritics } from '@/domain/text/diacritics';
import { normalizeForSearch } from '@/domain/text/normalize';
import { formatCitations, formatLatin, formatPlain, formatUthmani } from './quran/format-passage';
import { resolvePassage, type Passage, type Quran } from './quran/passage';
import { expandTags, findTagKeys } from './quran/reference';
import type { ItemContent } from './schema';
import { removeSlotLabels } from './slots';
import { transliterateProse, transliterateVerse } from './transliteration/transliterate';

type TextFields = Pick<
  BookItem,
  'textAr' | 'textPlain' | 'searchKey' | 'quran' | 'quranReference' | 'meaning' | 'transliteration'
>;

function transliterateText(text: string, quran: Quran): string {
  return expandTags(
    text,
    (key) => formatLatin(resolvePassage(key, quran), (verse) => transliterateVerse(verse.uthmani)),
    transliterateProse,
  );
}

export function compileText(item: ItemContent, quran: Quran): TextFields {
  const getPassage = (key: string): Passage => resolvePassage(key, quran);
  const passages = findTagKeys(item.text).map(getPassage);
  const arabic = removeSlotLabels(item.text);
  const textPlain = expandTags(arabic, (key) => formatPlain(getPassage(key)), stripDiacritics);
  return {
    textAr: expandTags(arabic, (key) => formatUthmani(getPassage(key))),
    textPlain,
    // Verse numbers are the only digits in a text.
    searchKey: normalizeForSearch(textPlain.replace(/\p{Nd}/gu, '')),
    quran: passages
      .filter(({ reference }) => !reference.words)
      .map(({ reference }) => reference.key),
    quranReference: formatCitations(passages),
    meaning: expandTags(item.meaning, (key) =>
      formatLatin(getPassage(key), (verse) => verse.meaning),
    ),
    transliteration: item.kind === 'guidance' ? null : transliterateText(item.text, quran),
  };
}
