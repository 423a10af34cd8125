import { readFileSync } from 'node:fs';

import type { Book } from '@/domain/book/book';

export const book: Book = JSON.parse(readFileSync('assets/book.json', 'utf8'));

export function getBookItem(itemId: number) {
  return book.items.find((item) => item.id === itemId)!;
}
