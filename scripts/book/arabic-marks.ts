export const FATHATAN = '\u064B';
export const DAMMATAN = '\u064C';
export const KASRATAN = '\u064D';
export const FATHA = '\u064E';
export const DAMMA = '\u064F';
export const KASRA = '\u0650';
export const SHADDA = '\u0651';
export const SUKUN = '\u0652';
export const SHORT_VOWELS = FATHA + DAMMA + KASRA;

// Signs that only the Uthmani script uses.
export const ALEF_WASL = '\u0671';
export const DAGGER_ALEF = '\u0670';
export const SMALL_WAW = '\u06E5';
export const SMALL_YEH = '\u06E6';
export const SMALL_MEEM = '\u06E2';
export const SILENT = '\u06DF';
export const SILENT_UNLESS_PAUSING = '\u06E0';

export interface Letter {
  readonly base: string;
  readonly marks: string;
}

export function splitLetters(word: string): Letter[] {
  const clusters = word.match(/\p{L}\p{M}*/gu) ?? [];
  return clusters.map((cluster) => ({ base: cluster.charAt(0), marks: cluster.slice(1) }));
}
