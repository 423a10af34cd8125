import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { QuranValidator } from 'quran-validator';
import type { Book } from '@/domain/book/book';
import { compileBook, PRINTED_BOOK_SIZE } from './compile-book';
import { readContentFiles } from './content-files';
import { formatFault } from './fault';

function writeAssets(book: Book): void {
  const json = JSON.stringify(book);
  const hash = createHash('sha256').update(json).digest('hex');
  mkdirSync('assets/generated', { recursive: true });
  writeFileSync('assets/book.json', json);
  writeFileSync('assets/generated/book-version.json', JSON.stringify({ hash }));
}

const files = readContentFiles('content');
const { book, faults } = compileBook(files, new QuranValidator(), PRINTED_BOOK_SIZE);

for (const fault of faults) console.error(formatFault(fault));
if (book) {
  writeAssets(book);
  console.log(`assets/book.json: ${book.chapters.length} chapters, ${book.items.length} items`);
} else {
  console.error(`The book was not built. Faults: ${faults.length}`);
  process.exitCode = 1;
}
