import { isArabic, listArabicRoots, listArabicStems } from './arabic-stems';
import { getEnglishStem } from './english-stem';
import { listPhoneticKeys } from './phonetic-key';

const MIN_SOUND_KEY_LENGTH = 3;

export function listStems(word: string): string[] {
  return isArabic(word) ? listArabicStems(word) : [getEnglishStem(word)];
}

export function listSoundKeys(word: string): string[] {
  const keys = isArabic(word)
    ? listArabicRoots(word)
    : listPhoneticKeys(word.replace(/([aeiou])h$/, '$1'));
  return keys.filter((key) => key.length >= MIN_SOUND_KEY_LENGTH);
}

/** Groups words by shared keys. A word that equals its key is implied, which saves most entries. */
export class WordGroups {
  private readonly wordsByKey = new Map<string, readonly string[]>();

  constructor(private readonly listKeys: (word: string) => string[]) {}

  addWord(word: string): void {
    for (const key of this.listKeys(word)) {
      if (key !== word) this.wordsByKey.set(key, (this.wordsByKey.get(key) ?? []).concat(word));
    }
  }

  /** The result includes the keys of `word`, whether or not they were added as words. */
  listRelatedWords(word: string): string[] {
    return this.listKeys(word).flatMap((key) => [key, ...(this.wordsByKey.get(key) ?? [])]);
  }
}
