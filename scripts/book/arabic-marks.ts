export const FATHATAN = '\u064B';
export const DAMMATAN = '\u064C';
export const KASRATAN = '\u064D';
export const FATHA = '\u064E';
export const DAMMA = '\u064F';
export const KASRA = '\u0650';
export const SHADDA = '\u0651';
export const SUKUN = '\u0652';

export interface Letter {
  readonly base: string;
  readonly marks: string;
}

export function splitLetters(word: string): Letter[] {
  const clusters = word.match(/\p{L}\p{M}*/gu) ?? [];
  return clusters.map((cluster) => ({ base: cluster.charAt(0), marks: cluster.slice(1) }));
}
