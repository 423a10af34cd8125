import { ALEF_WASL, DAGGER_ALEF, FATHA, KASRA, SHADDA, SUKUN } from '../arabic-marks';
import { applyRules, createRule } from './rewrite-rule';

const MOON_LETTERS = 'ءأإبجحخعغفقكمهوي';

/** Verbs whose first two letters look like the article. */
const VERBS = ['ٱلْبَسْ'];

// After the particle li- or la-, the article is written without its alef.
const BEFORE_LAM = `(?<=${ALEF_WASL}|^(?:[وف]${FATHA})?ل[${KASRA}${FATHA}]${SHADDA}?)`;
const NOT_ALLAH = `(?!ل${FATHA}${SHADDA}${DAGGER_ALEF}ه)`;

const ARTICLE_RULES = [
  createRule(`${BEFORE_LAM}ل${SUKUN}(?=[${MOON_LETTERS}])`, '$&-'),
  // A sun letter replaces the lam.
  createRule(`${BEFORE_LAM}ل${NOT_ALLAH}(?=(\\p{L})\\p{M}${SHADDA})`, `$1${SUKUN}-`),
  // One lam is written for two in al-ladhī, and in the Uthmani al-layl.
  createRule(`${BEFORE_LAM}${NOT_ALLAH}(?=ل\\p{M}${SHADDA})`, `ل${SUKUN}-`),
];

/** Writes the definite article as it is said, followed by a hyphen. */
export function separateArticle(word: string): string {
  return VERBS.some((verb) => word.endsWith(verb)) ? word : applyRules(word, ARTICLE_RULES);
}
