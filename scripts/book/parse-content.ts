import { type, type ArkErrors } from 'arktype';
import { parseDocument, type Document } from 'yaml';
import type { ContentFiles } from './content-files';
import type { Fault } from './fault';
import { ChapterSchema, DictionarySchema, SurahSchema } from './schema';
import type { ChapterContent, Dictionary, SurahContent } from './schema';

export const SOURCES_FILE = 'sources.yaml';
export const SPELLINGS_FILE = 'quran-spellings.yaml';

export interface ParsedFile<Data> {
  readonly file: string;
  readonly data: Data;
}

export interface Content {
  readonly chapters: readonly ParsedFile<ChapterContent>[];
  readonly surahs: readonly ParsedFile<SurahContent>[];
  readonly collectionNames: Dictionary;
  readonly spellingExceptions: Dictionary;
}

/** Names the item or entry that contains `path`, such as `['entries', 0, 'items', 1, 'text']`. */
function findLocation(document: Document, path: readonly PropertyKey[]): string | undefined {
  if (path[0] !== 'entries') return undefined;
  const itemId = document.getIn([...path.slice(0, 4), 'id']);
  if (itemId !== undefined) return `item ${String(itemId)}`;
  const entryNumber = document.getIn([...path.slice(0, 2), 'number']);
  return entryNumber === undefined ? undefined : `entry ${String(entryNumber)}`;
}

/** A file with a syntax or schema fault is reported in `faults` and left out of `content`. */
export function parseContent(files: ContentFiles): { content: Content; faults: Fault[] } {
  const faults: Fault[] = [];

  function parseFiles<Data>(
    pathPrefix: string,
    validate: (value: unknown) => Data | ArkErrors,
  ): ParsedFile<Data>[] {
    const matchingFiles = Object.entries(files).filter(([file]) => file.startsWith(pathPrefix));
    return matchingFiles.flatMap(([file, text]) => {
      const document = parseDocument(text);
      if (document.errors.length > 0) {
        faults.push(...document.errors.map((error) => ({ file, cause: error.message })));
        return [];
      }
      const data = validate(document.toJS());
      if (data instanceof type.errors) {
        for (const error of data) {
          const cause = `${error.propString} ${error.message}`.trim();
          faults.push({ file, location: findLocation(document, error.path), cause });
        }
        return [];
      }
      return [{ file, data }];
    });
  }

  const content = {
    chapters: parseFiles<ChapterContent>('chapters/', ChapterSchema),
    surahs: parseFiles<SurahContent>('quran/', SurahSchema),
    collectionNames: parseFiles<Dictionary>(SOURCES_FILE, DictionarySchema)[0]?.data ?? {},
    spellingExceptions: parseFiles<Dictionary>(SPELLINGS_FILE, DictionarySchema)[0]?.data ?? {},
  };
  return { content, faults };
}
