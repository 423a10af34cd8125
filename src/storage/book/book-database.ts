import type { BookItem, Chapter } from '@/domain/book/book';
import { defineSingletonTable, defineTable } from '@/storage/table';
import type { DatabaseDefinition } from '@/storage/watermelon/database-definition';

export const editionTable = defineSingletonTable<{ readonly hash: string }>('edition', {
  hash: 'string',
});

export const chaptersTable = defineTable('chapters', (chapter: Chapter) => chapter.id, {
  id: 'number',
  order: 'number',
  titleAr: 'string',
  titleEn: 'string',
  itemIds: 'json',
  topics: 'json',
  keywords: 'json',
});

export const itemsTable = defineTable('items', (item: BookItem) => item.id, {
  id: 'number',
  chapterId: 'number',
  order: 'number',
  number: 'number',
  kind: 'string',
  role: 'string',
  textAr: 'string',
  textPlain: 'string',
  searchKey: 'string',
  repeat: 'number',
  occasions: 'json',
  isOncePerDay: 'boolean',
  reference: 'string',
  referenceAr: 'string',
  quran: 'json',
  quranReference: 'json',
  name: 'json',
  aliases: 'json',
  note: 'json',
  virtue: 'json',
  meaning: 'string',
  transliteration: 'string',
});

/** Has no migrations: a new `version` empties it, and it is seeded again from the asset. */
export const BOOK_DATABASE: DatabaseDefinition = {
  name: 'hisn-book',
  version: 1,
  tables: [editionTable, chaptersTable, itemsTable],
};
