const MIN_STEM_LENGTH = 3;

// The lookahead excludes the divine name, whose first letters are not a detachable article.
const ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?!لهم?$)(?=..)/;
const CONJUNCTION = /^[وف]/;
const PREPOSITION = /^[وف]?[بل]/;
const SUFFIX = /(?:ات|ون|ين|ان|ها|هم|كم|نا|ني|ت[يهك]|[هيكات])$/;
const DERIVATION_PREFIX = /^(?:ب?[يتان]|مت?)/;
const LONG_VOWELS = /(?!^)[اوي]/g;

function removeAffix(word: string, affix: RegExp): string {
  const stem = word.replace(affix, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : word;
}

/**
 * Lists the possible stems of a normalized word. There are several because, without a dictionary,
 * a first or last letter may be either an affix (وسفر) or a radical (وضوء).
 */
export function listArabicStems(word: string): string[] {
  const bases = ARTICLE.test(word)
    ? [word.replace(ARTICLE, '')]
    : [word, removeAffix(word, CONJUNCTION), removeAffix(word, PREPOSITION)];
  return [...new Set([...bases, ...bases.map((base) => removeAffix(base, SUFFIX))])];
}

/** Approximates the roots of a normalized word, merging the letters that dialects merge. */
export function listArabicRoots(word: string): string[] {
  const stem = removeAffix(word.replace(ARTICLE, ''), SUFFIX)
    .replaceAll('ذ', 'ز')
    .replaceAll('ظ', 'ض');
  const bases = [stem, removeAffix(stem, DERIVATION_PREFIX)];
  return [...new Set(bases.map((base) => removeAffix(base, LONG_VOWELS)))];
}

/** Lists a normalized word as typed, without the article, and with it. */
export function listArticleVariants(word: string): string[] {
  const base = word.replace(ARTICLE, '');
  return [...new Set([word, base, `ال${base}`])];
}

export function isArabic(word: string): boolean {
  return /^[\u0621-\u06D3]/.test(word);
}
