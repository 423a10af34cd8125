import { listPhoneticKeys } from './phonetic-key';

// Writers split spoken Arabic into words differently (bismillah, bismi llāh), so these patterns run
// over the phonetic key of a whole transliteration, in which a, i and u are the only vowels.

// Shorter patterns match English words and nonsense by chance.
const MIN_LITERAL_LENGTH = 4;
const MIN_SKELETON_LENGTH = 5;

const LATIN_TEXT = /^[a-z ]+$/;
const ATTACHED_PARTICLES = '(?:ua|fa)?(?:bi|li)?';
const ARTICLE_BEFORE_SUN_LETTER = /\b([ubf]?[aiu])l ?(?=[tszrn])/g;
// A case ending is silent at a pause, so either side may lack it.
const CASE_ENDING = /(...)[aiu]n?$/;
const CASE_ENDING_AND_SPACE = '(?:[aiu]+n)?[aiu ]*';

/** The key keeps a doubled letter only where a space divides it. */
function getLetterSource(letter: string): string {
  return `${letter}(?: ${letter})?`;
}

/** Requires the consonants of `wordKey`, and any vowel wherever it has one between them. */
function getSkeletonSource(wordKey: string): string {
  const stem = wordKey.replace(CASE_ENDING, '$1');
  const clusters = stem.split(/[aiu]+/).filter((cluster) => cluster !== '');
  const sources = clusters.map((cluster) => [...cluster].map(getLetterSource).join(' ?'));
  // Taa marbuta is h at a pause and t elsewhere.
  if (/.a[ht]$/.test(stem)) sources.splice(-1, 1, '[ht]');
  return sources.join(' ?[aiu][aiu ]*');
}

/** Requires every letter of `key` but its case ending. Returns null for a short key. */
function getLiteralSource(key: string): string | null {
  const letters = key.replaceAll(' ', '').replace(CASE_ENDING, '$1');
  return letters.length < MIN_LITERAL_LENGTH ? null : [...letters].map(getLetterSource).join(' ?');
}

function getPhraseSource(key: string): string | null {
  if (key.replace(/[aiu ]/g, '').length < MIN_SKELETON_LENGTH) {
    return key.includes(' ') ? getLiteralSource(key) : null;
  }
  const words = key.replace(ARTICLE_BEFORE_SUN_LETTER, '$1 ').split(' ').map(getSkeletonSource);
  return `[aiu]*${words.filter((word) => word !== '').join(CASE_ENDING_AND_SPACE)}`;
}

function compilePattern(text: string, getSource: (key: string) => string | null): RegExp | null {
  if (!LATIN_TEXT.test(text)) return null;
  const sources = listPhoneticKeys(text).flatMap((key) => getSource(key) ?? []);
  if (sources.length === 0) return null;
  return new RegExp(`\\b${ATTACHED_PARTICLES}(?:${sources.join('|')})[a-z]*`);
}

/** Matches one normalized word with any case ending. Returns null for a short or non-Latin word. */
export function createWordPattern(word: string): RegExp | null {
  return compilePattern(word, getLiteralSource);
}

/** Matches consecutive words with any vowels. Returns null for a short or non-Latin phrase. */
export function createPhrasePattern(phrase: string): RegExp | null {
  return compilePattern(phrase, getPhraseSource);
}
