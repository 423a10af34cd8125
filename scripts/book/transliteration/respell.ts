// Both scripts are respelt into one explicit spelling, which the later stages read: every long
// vowel is written, silent letters are marked or dropped, and hamzat al-wasl is ALEF_WASL.
import {
  ALEF_WASL,
  DAGGER_ALEF,
  DAMMA,
  FATHA,
  KASRA,
  SHADDA,
  SHORT_VOWELS,
  SILENT,
  SILENT_UNLESS_PAUSING,
  SMALL_MEEM,
  SMALL_WAW,
  SMALL_YEH,
  SUKUN,
} from '../arabic-marks';
import { applyRules, createRule } from './rewrite-rule';

const TATWEEL = '\u0640';
const MADDA = '\u0653';
const HAMZA_ABOVE = '\u0654';
const SMALL_LOW_MEEM = '\u06ED';

const PARTICLES = `^(?:${['أَ', 'وَ', 'فَ', 'بِ', 'كَ', 'لِ', 'لَ'].join('|')})*`;

/** The beginnings of words, split where an unwritten long a is said. */
const UNWRITTEN_ALEFS = [
  { before: 'إِلَ', after: 'ه' },
  { before: `ر${FATHA}${SHADDA}?` + 'حْمَ', after: 'ن' },
  { before: PARTICLES + 'هَ', after: 'ذَا' },
  { before: PARTICLES + 'هَ', after: 'ذِهِ' },
  { before: PARTICLES + 'هَ', after: 'ذَيْنِ' },
  { before: PARTICLES + 'هَ', after: 'ؤُلَاءِ' },
  { before: PARTICLES + 'هَ', after: 'كَذَا' },
  { before: PARTICLES + 'ذَ', after: 'لِك' },
  { before: PARTICLES + 'لَ', after: 'كِن' },
];

const NAME_OF_ALLAH = createRule(
  `ل${KASRA}?ل${FATHA}${SHADDA}(?=ه[${SHORT_VOWELS}](م${FATHA}${SHADDA})?$)`,
  `$&${DAGGER_ALEF}`,
);

const UNWRITTEN_WAW = createRule('دَاوُ(?=د)', `$&${SMALL_WAW}`); // Dāwūd

const SILENT_LETTERS = [
  createRule(`م${KASRA}ا(?=ئ)`, `$&${SILENT}`), // miʾah
  createRule(`${PARTICLES}أ${DAMMA}و(?=ل[${SHORT_VOWELS}](ئ|و$|ي$|ات))`, `$&${SILENT}`), // ulū
  createRule(`${SILENT}ل${FATHA}(?=ئ)`, `$&${DAGGER_ALEF}`), // ulāʾika
  createRule(`(?<=م${SUKUN}ر[^${SHORT_VOWELS}])و$`, ''), // ʿAmr
  createRule(`${PARTICLES}أ${FATHA}ن${FATHA}ا$`, `$&${SILENT_UNLESS_PAUSING}`), // ana
];

// A long vowel never precedes a vowelless consonant, so an alef in that position is hamzat al-wasl.
// It can precede a doubled one (lāmmah), so there only the particle tells the two apart.
const HAMZAT_AL_WASL = [
  createRule('^ا', ALEF_WASL),
  createRule(`(?<=${KASRA})ا(?!${SILENT})`, ALEF_WASL),
  createRule(`ا(?=\\p{L}${SUKUN}|ل\\p{L})`, ALEF_WASL),
  createRule(`(?<=^[وف]${FATHA})ا(?=\\p{L}\\p{M}${SHADDA})`, ALEF_WASL),
  createRule(`(?<=${PARTICLES})ا(?=ل${FATHA}${SHADDA}[ذت])`, ALEF_WASL),
];

// The pronoun -hu or -hi is long after a short vowel, as the Uthmani script writes it.
const LONG_PRONOUNS = [
  createRule(`[${SHORT_VOWELS}]${SHADDA}?ه${DAMMA}$`, `$&${SMALL_WAW}`),
  createRule(`[${SHORT_VOWELS}]${SHADDA}?ه${KASRA}$`, `$&${SMALL_YEH}`),
];

const ORDINARY_RULES = [
  createRule('آ', `ء${FATHA}ا`),
  NAME_OF_ALLAH,
  ...UNWRITTEN_ALEFS.map(({ before, after }) =>
    createRule(`${before}(?=${after})`, `$&${DAGGER_ALEF}`),
  ),
  UNWRITTEN_WAW,
  ...SILENT_LETTERS,
  ...HAMZAT_AL_WASL,
  ...LONG_PRONOUNS,
];

const UTHMANI_RULES = [
  // In this script a madda only prolongs a long vowel; it is not a hamza.
  createRule('آ', 'ا'),
  createRule(MADDA, ''),
  createRule(`${TATWEEL}(\\p{M}*)${HAMZA_ABOVE}`, 'ء$1'),
  createRule(TATWEEL, ''),
  createRule(SMALL_LOW_MEEM, SMALL_MEEM),
  createRule(`^ي${FATHA}${DAGGER_ALEF}(?=أ)`, '$&-'), // yā-ayyuhā
  NAME_OF_ALLAH,
];

export function respellOrdinaryWord(word: string): string {
  return applyRules(word.normalize('NFC'), ORDINARY_RULES);
}

export function respellUthmaniWord(word: string): string {
  return applyRules(word.normalize('NFC'), UTHMANI_RULES);
}
