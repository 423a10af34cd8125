import type { QuranValidator } from 'quran-validator';
import type { LocalizedText } from '@/domain/language';
import type { SurahContent } from '../schema';
import { readVerses, type VerseText } from './mushaf';
import { parseReference, type QuranReference } from './reference';

const BASMALA_KEY = '1:1';
// The basmala is verse 1 of al-Fatihah, and al-Tawbah has none.
const SURAHS_WITHOUT_OPENING_BASMALA = [1, 9];

export interface Verse extends VerseText {
  readonly plain: string;
  /** Empty in an excerpt, whose English is written in the item. */
  readonly meaning: string;
}

export interface Passage {
  readonly reference: QuranReference;
  readonly surahName: LocalizedText;
  /** Null unless the passage is a whole surah. */
  readonly basmala: Verse | null;
  readonly verses: readonly Verse[];
}

export interface Quran {
  readonly mushaf: QuranValidator;
  readonly surahs: readonly SurahContent[];
}

export class PassageError extends Error {
  constructor(key: string, cause: string) {
    super(`<${key}> ${cause}`);
  }
}

function annotateExcerpt(key: string, verses: readonly VerseText[], surah: SurahContent): Verse[] {
  const remainingWords = surah.excerpts?.[key]?.plain.split(' ');
  if (!remainingWords) throw new PassageError(key, 'has no plain form in content/quran');
  return verses.map((verse) => ({
    ...verse,
    plain: remainingWords.splice(0, verse.simpleWords.length).join(' '),
    meaning: '',
  }));
}

function annotateVerses(key: string, verses: readonly VerseText[], surah: SurahContent): Verse[] {
  return verses.map((verse) => {
    const annotation = surah.verses?.[verse.number];
    if (!annotation) throw new PassageError(key, `needs verse ${verse.number} in content/quran`);
    return { ...verse, ...annotation };
  });
}

/** Joins the package's Uthmani text with the content's plain forms and meanings. */
export function resolvePassage(key: string, quran: Quran): Passage {
  const reference = parseReference(key);
  if (!reference) throw new PassageError(key, 'is not a valid tag');
  const verses = readVerses(quran.mushaf, reference);
  if (verses.length === 0) throw new PassageError(key, "is not in the Qur'an");
  const surah = quran.surahs.find((candidate) => candidate.surah === reference.surah);
  if (!surah) throw new PassageError(key, 'has no valid surah file in content/quran');

  const hasBasmala = !reference.verses && !SURAHS_WITHOUT_OPENING_BASMALA.includes(surah.surah);
  const annotate = reference.words ? annotateExcerpt : annotateVerses;
  return {
    reference,
    surahName: surah.name,
    basmala: hasBasmala ? (resolvePassage(BASMALA_KEY, quran).verses[0] ?? null) : null,
    verses: annotate(key, verses, surah),
  };
}
