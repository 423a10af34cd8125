import type { QuranValidator } from 'quran-validator';
import type { Book } from '@/domain/book/book';
import { checkChapter } from './check-chapter';
import { checkCompleteness, checkUniqueIds, type BookSize } from './check-numbering';
import { compileChapter, compileItems } from './compile-chapter';
import type { ContentFiles } from './content-files';
import type { Fault } from './fault';
import { parseContent } from './parse-content';
import { checkPlainForms } from './quran/check-plain-forms';

export const PRINTED_BOOK_SIZE: BookSize = { chapterCount: 132, entryCount: 267 };

export interface CompileResult {
  /** Null when there is any fault. */
  readonly book: Book | null;
  readonly faults: readonly Fault[];
}

export function compileBook(
  files: ContentFiles,
  mushaf: QuranValidator,
  size: BookSize,
): CompileResult {
  const { content, faults: parseFaults } = parseContent(files);
  const quran = { mushaf, surahs: content.surahs.map(({ data }) => data) };
  const faults = [
    ...parseFaults,
    ...checkPlainForms(content, mushaf),
    ...content.chapters.flatMap((chapter) => checkChapter(chapter, quran, content.collectionNames)),
    ...checkUniqueIds(content),
    // A file that did not parse would be reported a second time, as a gap in the numbering.
    ...(parseFaults.length === 0 ? checkCompleteness(content, size) : []),
  ];
  if (faults.length > 0) return { book: null, faults };

  const chapters = content.chapters.map(({ data }) => data);
  const book = {
    chapters: chapters.map(compileChapter),
    items: chapters.flatMap((chapter) => compileItems(chapter, quran, content.collectionNames)),
  };
  return { book, faults };
}
