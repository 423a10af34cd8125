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

function hasArticle({ arabic, latin }: Word): boolean {
  return arabic.includes('-') || NAME_OF_ALLAH.test(latin);
}

function getOpeningVowel(word: Word): string {
  if (!word.arabic.startsWith(ALEF_WASL)) return '';
  if (hasArticle(word)) return 'a';
  return FIRST_VOWEL_IS_U.test(word.latin) && !ALWAYS_STARTS_WITH_I.test(word.latin) ? 'u' : 'i';
}

function appendWord(phrase: string, word: Word): string {
  const { arabic, latin } = word;
  const [firstLetter] = splitLetters(arabic);
  if (firstLetter?.base === ALEF_WASL) {
    // Tanwin is the one ending whose helping vowel is not written.
    const joinedPhrase = shortenFinalVowel(phrase).replace(/n$/, 'ni');
    // The article closes the preceding syllable: bismillāhir-raḥmān.
    return joinedPhrase + (hasArticle(word) ? '' : ' ') + latin;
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
