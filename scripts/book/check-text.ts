import { stripDiacritics } from '@/domain/text/diacritics';
import { SUKUN } from './arabic-marks';
import { expandTags } from './quran/reference';
import type { ItemContent } from './schema';
import { SLOT } from './slots';
import { isFullyVocalised } from './vocalisation';

const WORD = /[\u0621-\u0652]+/g;
const NOT_ALLOWED_IN_RECITATION = /[^\u0621-\u0652 ،؛؟.:!]+/g;
const NOT_ALLOWED_IN_GUIDANCE = /[^\u0621-\u0652 ،؛؟.:!«»]+/g;
// "N times", "twice", "a hundred times", and the adverbs "thrice", "four times" and so on.
const COUNT =
  /(?<!\p{L})(\p{L}+ مرات|مرتين|(مائة|مئة|\p{L}+ين) مرة|ثلاثا|أربعا|سبعا|عشرا)(?!\p{L})/gu;
const SUKUN_BEFORE_WASL = new RegExp(`\\S+${SUKUN}ا? ا\\S+`, 'g');

/** Checks the typed Arabic of an item: everything in `text` but its tags and slot labels. */
export function checkText({ kind, text }: ItemContent): string[] {
  const isGuidance = kind === 'guidance';
  const arabic = expandTags(text, () => ' ').replace(SLOT, '$1');
  const invalidTexts =
    arabic.match(isGuidance ? NOT_ALLOWED_IN_GUIDANCE : NOT_ALLOWED_IN_RECITATION) ?? [];
  const counts = isGuidance ? [] : (stripDiacritics(arabic).match(COUNT) ?? []);
  const unvocalisedWords = (arabic.match(WORD) ?? []).filter((word) => !isFullyVocalised(word));
  const unjoinedWordPairs = arabic.match(SUKUN_BEFORE_WASL) ?? [];
  return [
    ...invalidTexts.map((match) => `text has characters that are not allowed: ${match}`),
    ...counts.map((count) => `text has a count, which belongs in repeat: ${count}`),
    ...unvocalisedWords.map((word) => `text has a word with a missing or misplaced mark: ${word}`),
    ...unjoinedWordPairs.map(
      (pair) => `text lacks the helping vowel before hamzat al-wasl: ${pair}`,
    ),
  ];
}
