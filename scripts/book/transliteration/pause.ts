import {
  DAMMATAN,
  FATHA,
  FATHATAN,
  KASRATAN,
  SHADDA,
  SHORT_VOWELS,
  SILENT_UNLESS_PAUSING,
  SMALL_MEEM,
  SMALL_WAW,
  SMALL_YEH,
  SUKUN,
} from '../arabic-marks';
import { applyRules, createRule } from './rewrite-rule';

const PAUSE_RULES = [
  createRule(`${SMALL_MEEM}(?=[اى]?$)`, ''),
  createRule(`${SILENT_UNLESS_PAUSING}$`, ''),
  createRule(`(?<=ه\\p{M})[${SMALL_WAW}${SMALL_YEH}]$`, ''),
  createRule('ة\\p{M}*$', `ه${SUKUN}`),
  createRule(`${FATHATAN}(${SHADDA}?)[اى]?$`, `${FATHA}$1ا`),
  createRule(`[${SHORT_VOWELS}${DAMMATAN}${KASRATAN}](${SHADDA}?)$`, `$1${SUKUN}`),
];

/** Rewrites the ending of `word` as it is said before a pause. */
export function applyPausalForm(word: string): string {
  return applyRules(word, PAUSE_RULES);
}
