import bookVersion from '@assets/generated/book-version.json';

import type { Book } from '@/domain/book/book';
import type { BookAsset } from '@/storage/storage';

export const bookAsset: BookAsset = {
  hash: bookVersion.hash,
  load: async () => (await import('@assets/book.json')).default as Book,
};
