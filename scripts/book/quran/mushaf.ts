import type { QuranValidator, QuranVerse } from 'quran-validator';
import type { QuranReference, Range } from './reference';

export const SAJDAH_SIGN = '۩';
const HIZB_SIGN = '۞';

/** The part of one verse that a reference covers. */
export interface VerseText {
  readonly number: number;
  readonly uthmani: string;
  /** The words of the package's `textSimple`, which serves only for comparison. */
  readonly simpleWords: readonly string[];
  readonly reachesVerseEnd: boolean;
}

// Stop marks and signs stand between spaces, as words do.
function isWord(token: string): boolean {
  return /\p{Lo}/u.test(token);
}

function splitWords(text: string): string[] {
  return text.split(' ').filter(isWord);
}

/** Slices `text` by word index, keeping the stop marks between the selected words. */
function sliceWords(text: string, start: number, end: number): string {
  const tokens = text.split(' ');
  const tokenIndices = [...tokens.entries()]
    .filter(([, token]) => isWord(token))
    .map(([index]) => index)
    .slice(start, end);
  return tokens.slice(Math.min(...tokenIndices), Math.max(...tokenIndices) + 1).join(' ');
}

function cutExcerpt(verses: readonly VerseText[], words: Range): VerseText[] {
  const excerpt: VerseText[] = [];
  let wordOffset = 0;
  for (const verse of verses) {
    const wordCount = splitWords(verse.uthmani).length;
    const start = Math.max(words.first - 1 - wordOffset, 0);
    const end = Math.min(words.last - wordOffset, wordCount);
    wordOffset += wordCount;
    if (start >= end) continue;
    excerpt.push({
      number: verse.number,
      uthmani: sliceWords(verse.uthmani, start, end),
      simpleWords: verse.simpleWords.slice(start, end),
      reachesVerseEnd: end === wordCount,
    });
  }
  return words.last <= wordOffset ? excerpt : [];
}

function convertVerse(verse: QuranVerse): VerseText {
  return {
    number: verse.ayah,
    uthmani: verse.text.replace(HIZB_SIGN, '').trim(),
    simpleWords: splitWords(verse.textSimple),
    reachesVerseEnd: true,
  };
}

/** Returns an empty array when the Qur'an has no such surah, verses or words. */
export function readVerses(
  mushaf: QuranValidator,
  { surah, verses, words }: QuranReference,
): VerseText[] {
  const packageVerses = verses
    ? (mushaf.getVerseRange(surah, verses.first, verses.last)?.verses ?? [])
    : mushaf.getSurahVerses(surah);
  const wholeVerses = packageVerses.map(convertVerse);
  return words ? cutExcerpt(wholeVerses, words) : wholeVerses;
}
