import type { QuranValidator } from 'quran-validator';
import type { Fault } from '../fault';
import type { Content } from '../parse-content';
import type { Dictionary, SurahContent } from '../schema';
import { readVerses } from './mushaf';
import { parseReference } from './reference';

// No alef is folded away: in 3:195 one alef tells "fought" from "were killed".
function foldHamzaSeats(word: string): string {
  return word.replace(/[أإآ]/g, 'ا').replaceAll('ؤ', 'و').replaceAll('ئ', 'ي');
}

function compareWords(
  plainWords: readonly string[],
  simpleWords: readonly string[],
  spellingExceptions: Dictionary,
): string[] {
  if (simpleWords.length === 0) return ["no such passage in the Qur'an"];
  if (plainWords.length !== simpleWords.length) {
    return [`plain has ${plainWords.length} words, textSimple has ${simpleWords.length}`];
  }
  return plainWords.flatMap((word, index) => {
    const expected = simpleWords[index];
    const isMatch = foldHamzaSeats(word) === expected || spellingExceptions[word] === expected;
    return isMatch ? [] : [`plain has ${word} where textSimple has ${expected}`];
  });
}

function listPlainForms({
  surah,
  verses,
  excerpts,
}: SurahContent): { key: string; plain: string }[] {
  return [
    ...Object.entries(verses ?? {}).map(([verse, { plain }]) => ({
      key: `${surah}:${verse}`,
      plain,
    })),
    ...Object.entries(excerpts ?? {}).map(([key, { plain }]) => ({ key, plain })),
  ];
}

/** Compares each plain form, word by word, with the `textSimple` of quran-validator. */
export function checkPlainForms(content: Content, mushaf: QuranValidator): Fault[] {
  return content.surahs.flatMap(({ file, data }) =>
    listPlainForms(data).flatMap(({ key, plain }) => {
      const reference = parseReference(key);
      const verses = reference ? readVerses(mushaf, reference) : [];
      const simpleWords = verses.flatMap((verse) => verse.simpleWords);
      const causes = compareWords(plain.split(' '), simpleWords, content.spellingExceptions);
      return causes.map((cause) => ({ file, location: key, cause }));
    }),
  );
}
