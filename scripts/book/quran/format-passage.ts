import type { LocalizedText } from '@/domain/language';
import { localizeDigits } from '@/domain/text/digits';
import { SAJDAH_SIGN } from './mushaf';
import type { Passage, Verse } from './passage';

const END_OF_VERSE = '\u06DD';
// Keeps a verse number or a sign from starting a line.
const NO_BREAK_SPACE = '\u00A0';
const SPACE_BEFORE_SIGN = new RegExp(` (?=[\\p{M}${SAJDAH_SIGN}])`, 'gu');

function formatArabic(
  { basmala, verses }: Passage,
  getText: (verse: Verse) => string,
  formatNumber: (digits: string) => string,
): string {
  const numberedVerses = verses.map((verse) => {
    const marker = NO_BREAK_SPACE + formatNumber(localizeDigits(verse.number, 'ar'));
    const text = getText(verse).replace(SPACE_BEFORE_SIGN, NO_BREAK_SPACE);
    return text + (verse.reachesVerseEnd ? marker : '');
  });
  const body = `﴿${numberedVerses.join(' ')}﴾`;
  return basmala ? `﴿${getText(basmala)}﴾ ${body}` : body;
}

export function formatUthmani(passage: Passage): string {
  return formatArabic(
    passage,
    (verse) => verse.uthmani,
    (digits) => END_OF_VERSE + digits,
  );
}

/** Has no Qur'anic sign of any kind, so that any font can draw it. */
export function formatPlain(passage: Passage): string {
  return formatArabic(
    passage,
    (verse) => verse.plain,
    (digits) => `(${digits})`,
  );
}

/** Numbers the verses of a longer passage, so that a reader can match them to the Arabic. */
export function formatLatin(
  { reference, basmala, verses }: Passage,
  getText: (verse: Verse) => string,
): string {
  const isNumbered = verses.length > 1 && !reference.words;
  const body = verses
    .map((verse) => getText(verse) + (isNumbered ? `${NO_BREAK_SPACE}(${verse.number})` : ''))
    .join(' ');
  return basmala ? `${getText(basmala)} ${body}` : body;
}

function formatCitation({ reference, surahName }: Passage): LocalizedText {
  const { surah, verses } = reference;
  if (!verses) return { ar: `سورة ${surahName.ar}`, en: `Surah ${surahName.en} (${surah})` };
  const range = verses.first === verses.last ? verses.first : `${verses.first}–${verses.last}`;
  return {
    ar: `سورة ${surahName.ar}: ${localizeDigits(range, 'ar')}`,
    en: `Surah ${surahName.en} (${surah}:${range})`,
  };
}

export function formatCitations(passages: readonly Passage[]): LocalizedText | null {
  if (passages.length === 0) return null;
  const citations = passages.map(formatCitation);
  return {
    ar: citations.map(({ ar }) => ar).join('؛ '),
    en: citations.map(({ en }) => en).join('; '),
  };
}
