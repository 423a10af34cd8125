import {
  ALEF_WASL,
  DAGGER_ALEF,
  SHADDA,
  SILENT,
  SILENT_UNLESS_PAUSING,
  SMALL_MEEM,
  SMALL_WAW,
  SMALL_YEH,
  splitLetters,
  SUKUN,
  type Letter,
} from '../arabic-marks';
import { CONSONANTS, HAMZA, lengthenFinalVowel, VOWELS } from './alphabet';

const OPENING_SHADDA = new RegExp(`(?<=^\\p{L}\\p{M}*)${SHADDA}`, 'u');

function getVowel({ marks }: Letter): string {
  return [...marks].map((mark) => VOWELS[mark] ?? '').join('');
}

function isSilent({ base, marks }: Letter): boolean {
  return base === ALEF_WASL || marks.includes(SILENT) || marks.includes(SILENT_UNLESS_PAUSING);
}

function isLongVowel(letter: Letter, precedingLatin: string): boolean {
  const { base, marks } = letter;
  if (getVowel(letter) || marks.includes(SHADDA)) return false;
  if (base === 'و') return precedingLatin.endsWith('u') || marks.includes(DAGGER_ALEF);
  if (base === 'ي' || base === 'ى') return precedingLatin.endsWith('i') || !marks.includes(SUKUN);
  return base === 'ا' || base === SMALL_WAW || base === SMALL_YEH;
}

/** The Uthmani script leaves a consonant unmarked when it merges into the next. */
function isAssimilated(letter: Letter, next: Letter | undefined): boolean {
  return letter.marks === '' && next !== undefined && next.marks.includes(SHADDA);
}

function romanizeConsonant({ base, marks }: Letter, precedingLatin: string): string {
  const consonant = CONSONANTS[base];
  if (consonant === undefined) throw new Error(`No transliteration for the letter ${base}${marks}`);
  const isOpeningVowel = consonant === HAMZA && precedingLatin === '' && !marks.includes(SUKUN);
  if (isOpeningVowel) return '';
  // Keeps s, t, d or k followed by h apart from the digraphs sh, th, dh and kh.
  const separator = consonant === 'h' && /[stdk]$/.test(precedingLatin) ? '-' : '';
  return separator + consonant.repeat(marks.includes(SHADDA) ? 2 : 1);
}

function romanizeSyllable(letter: Letter, precedingLatin: string): string {
  const syllable = romanizeConsonant(letter, precedingLatin) + getVowel(letter);
  if (letter.marks.includes(DAGGER_ALEF)) return lengthenFinalVowel(syllable);
  if (letter.marks.includes(SMALL_MEEM)) return syllable.replace(/n$/, 'm');
  return syllable;
}

function romanizeLetters(arabic: string): string {
  // The first half of an opening doubled consonant ends the preceding word or article.
  const letters = splitLetters(arabic.replace(OPENING_SHADDA, ''));
  let latin = '';
  for (const [index, letter] of letters.entries()) {
    if (isSilent(letter)) continue;
    if (isLongVowel(letter, latin)) latin = lengthenFinalVowel(latin);
    else if (!isAssimilated(letter, letters[index + 1])) latin += romanizeSyllable(letter, latin);
  }
  return latin;
}

/** Converts a respelt word to Latin letters. An opening hamzat al-wasl gives no vowel here. */
export function romanizeWord(word: string): string {
  return word.split('-').map(romanizeLetters).join('-');
}
