import type { Book, BookItem } from '@/domain/book/book';
import type { CustomItem } from '@/domain/custom-items/custom-item';

export type SearchField = 'title' | 'keyword' | 'name' | 'text' | 'meaning' | 'transliteration';

/** One searchable string: a title, a keyword, a name, or an item's text in one of its forms. */
export interface Passage {
  readonly field: SearchField;
  /** Null for a custom item. */
  readonly chapterId: number | null;
  /** Null for a chapter's title or keyword. */
  readonly itemId: number | null;
  readonly text: string;
  /** The normalized `text`, where the book's build has already computed it. */
  readonly searchKey?: string;
}

/** Labels say what a chapter or an item is about; the other fields are its body. */
export function isLabel({ field }: Passage): boolean {
  return field === 'title' || field === 'keyword' || field === 'name';
}

function createItemPassage(item: BookItem, field: SearchField, text: string): Passage {
  return { field, chapterId: item.chapterId, itemId: item.id, text };
}

function* iterateBookLabels({ chapters, items }: Book): Generator<Passage, void> {
  for (const { id, titleAr, titleEn } of chapters) {
    for (const text of [titleAr, titleEn])
      yield { field: 'title', chapterId: id, itemId: null, text };
  }
  for (const item of items) {
    const names = item.name ? [item.name.ar, item.name.en] : [];
    for (const name of [...names, ...item.aliases]) yield createItemPassage(item, 'name', name);
  }
  for (const { id, keywords } of chapters) {
    for (const text of keywords) yield { field: 'keyword', chapterId: id, itemId: null, text };
  }
}

function* iterateBookBodies({ items }: Book): Generator<Passage, void> {
  for (const item of items) {
    yield { ...createItemPassage(item, 'text', item.textPlain), searchKey: item.searchKey };
    yield createItemPassage(item, 'meaning', item.meaning);
    if (item.transliteration)
      yield createItemPassage(item, 'transliteration', item.transliteration);
  }
}

/** Yields the titles first, so that a partial index already answers. */
export function* iterateBookPassages(book: Book): Generator<Passage, void> {
  yield* iterateBookLabels(book);
  yield* iterateBookBodies(book);
}

export function listCustomPassages({ id, title, text }: CustomItem): Passage[] {
  const body: Passage = { field: 'text', chapterId: null, itemId: id, text };
  return title === null ? [body] : [{ ...body, field: 'title', text: title }, body];
}
