import type { Language } from '@/domain/language';

import type { Item } from './item';

const SHORT_NAME_LENGTH = 40;

/** The start of `text` on one line, ending between words where it has any. */
export function createExcerpt(text: string, maxLength: number): string {
  const line = text.replace(/[ \t\n]+/g, ' ');
  if (line.length <= maxLength) return line;
  const wordEndIndex = line.lastIndexOf(' ', maxLength);
  return `${line.slice(0, wordEndIndex > 0 ? wordEndIndex : maxLength)}…`;
}

/** The item's name, or else its first words. */
export function getItemShortName(item: Item, language: Language): string {
  return item.name?.[language] ?? createExcerpt(item.textPlain, SHORT_NAME_LENGTH);
}
