import { DAY_PERIODS, PRAYERS, type Occasion } from '@/domain/book/occasion';
import { checkText } from './check-text';
import type { Fault } from './fault';
import { SOURCES_FILE, type ParsedFile } from './parse-content';
import { PassageError, resolvePassage, type Quran } from './quran/passage';
import { findTagKeys, parseReference } from './quran/reference';
import type { ChapterContent, Dictionary, EntryContent, ItemContent } from './schema';
import { translateSource } from './sources';

const OCCASIONS_BY_CHAPTER: Readonly<Record<number, readonly Occasion[]>> = {
  25: PRAYERS,
  27: DAY_PERIODS,
};

function checkSubset(key: string, sources: readonly string[] = [], entry: EntryContent): string[] {
  return sources
    .filter((source) => !entry.sources.includes(source))
    .map((source) => `${key} has "${source}", which is not among the entry's sources`);
}

function checkEntrySources(entry: EntryContent, collectionNames: Dictionary): string[] {
  const unknownSources = entry.sources.filter(
    (source) => !translateSource(source, collectionNames),
  );
  return [
    ...unknownSources.map((source) => `source "${source}" names no collection of ${SOURCES_FILE}`),
    ...checkSubset('uncheckedSources', entry.uncheckedSources, entry),
  ];
}

function checkId({ id }: ItemContent, { number }: EntryContent): string[] {
  const part = id - number * 10;
  return part >= 1 && part <= 9 ? [] : [`id must be from ${number}1 to ${number}9`];
}

function checkOccasions({ occasions = [], oncePerDay }: ItemContent, chapterId: number): string[] {
  const allowedOccasions = OCCASIONS_BY_CHAPTER[chapterId] ?? [];
  const causes = occasions
    .filter((occasion) => !allowedOccasions.includes(occasion))
    .map((occasion) => `occasion ${occasion} does not apply to chapter ${chapterId}`);
  if (oncePerDay && allowedOccasions.length === 0) {
    causes.push(`oncePerDay does not apply to chapter ${chapterId}`);
  }
  return causes;
}

function checkTagsResolve({ text }: ItemContent, quran: Quran): string[] {
  return findTagKeys(text).flatMap((key) => {
    try {
      resolvePassage(key, quran);
      return [];
    } catch (error) {
      if (error instanceof PassageError) return [error.message];
      throw error;
    }
  });
}

function checkMeaningTags({ text, meaning }: ItemContent): string[] {
  // An excerpt's English is written inline, so its tag is absent from the meaning.
  const expected = findTagKeys(text)
    .filter((key) => !parseReference(key)?.words)
    .join(', ');
  const actual = findTagKeys(meaning).join(', ');
  return actual === expected ? [] : [`meaning has the tags [${actual}], expected [${expected}]`];
}

export function checkChapter(
  { file, data: chapter }: ParsedFile<ChapterContent>,
  quran: Quran,
  collectionNames: Dictionary,
): Fault[] {
  const createFaults = (location: string, causes: readonly string[]): Fault[] =>
    causes.map((cause) => ({ file, location, cause }));

  return chapter.entries.flatMap((entry) => [
    ...createFaults(`entry ${entry.number}`, checkEntrySources(entry, collectionNames)),
    ...entry.items.flatMap((item) =>
      createFaults(`item ${item.id}`, [
        ...checkId(item, entry),
        ...checkSubset('sources', item.sources, entry),
        ...checkOccasions(item, chapter.id),
        ...checkText(item),
        ...checkTagsResolve(item, quran),
        ...checkMeaningTags(item),
      ]),
    ),
  ]);
}
