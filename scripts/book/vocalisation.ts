import { DAMMA, KASRA, SHADDA, splitLetters, type Letter } from './arabic-marks';

function canBeUnmarked(base: string, previous?: Letter, next?: Letter): boolean {
  switch (base) {
    case 'ا':
    case 'آ':
    case 'ى':
      return true;
    case 'و':
      // The second case is the silent waw of عَمْرٍو.
      return previous?.marks.includes(DAMMA) === true || (previous?.base === 'ر' && !next);
    case 'ي':
      return previous?.marks.includes(KASRA) === true;
    case 'ل':
      // The article's lam before a sun letter.
      return next?.marks.includes(SHADDA) === true;
    default:
      return false;
  }
}

/** True when each letter has exactly one vowel or sukun, apart from long and silent letters. */
export function isFullyVocalised(word: string): boolean {
  return splitLetters(word).every(({ base, marks }, index, letters) => {
    if (marks === '') return canBeUnmarked(base, letters[index - 1], letters[index + 1]);
    return !'اآى'.includes(base) && marks.replace(SHADDA, '').length === 1;
  });
}
