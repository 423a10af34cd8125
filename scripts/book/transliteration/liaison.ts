import { ALEF_WASL, SHADDA, splitLetters } from '../arabic-marks';
import { CONSONANTS, shortenFinalVowel } from './alphabet';

export interface Word {
  /** The respelt Arabic. Empty for a slot or opening letters, which join to nothing. */
  readonly arabic: string;
  readonly latin: string;
}

// These match a word whose hamzat al-wasl has no vowel yet.
const NAME_OF_ALLAH = /^llāh/;
const FIRST_VOWEL_IS_U = /^[^aāiīuū]+[uū]/;
// The nouns ism, ibn and imruʾ, and the imperatives whose u belongs to the plural ending.
const ALWAYS_STARTS_WITH_I = /^(smu|bn|mruʾ|mshū|qḍū|mḍū|rmū)/;
const FINAL_CONSONANT = /([stdkg]h|[^aāiīuū])$/;

function getOpeningVowel({ arabic, latin }: Word): string {
  if (!arabic.startsWith(ALEF_WASL)) return '';
  const hasArticle = arabic.includes('-');
  if (hasArticle || NAME_OF_ALLAH.test(latin)) return 'a';
  return FIRST_VOWEL_IS_U.test(latin) && !ALWAYS_STARTS_WITH_I.test(latin) ? 'u' : 'i';
}

function appendWord(phrase: string, { arabic, latin }: Word): string {
  const [firstLetter] = splitLetters(arabic);
  if (firstLetter?.base === ALEF_WASL) {
    // Tanwin is the one ending whose helping vowel is not written.
    const joinedPhrase = shortenFinalVowel(phrase).replace(/n$/, 'ni');
    // Readers know these as one word: bismillāh, subḥānallāh.
    return joinedPhrase + (NAME_OF_ALLAH.test(latin) ? '' : ' ') + latin;
  }
  if (firstLetter?.marks.includes(SHADDA)) {
    return `${phrase.replace(FINAL_CONSONANT, CONSONANTS[firstLetter.base] ?? '')} ${latin}`;
  }
  return `${phrase} ${latin}`;
}

/** Joins words that are said without a pause between them. */
export function joinWords([first, ...rest]: readonly Word[]): string {
  return first ? rest.reduce(appendWord, getOpeningVowel(first) + first.latin) : '';
}
