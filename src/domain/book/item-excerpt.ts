import type { Language } from '@/domain/language';
import { splitDirectionBlocks } from '@/domain/text/direction-blocks';

import type { Item } from './item';

const SHORT_NAME_LENGTH = 40;

/** The start of `text` on one line. It ends between words, and before a line in the other direction. */
export function createExcerpt(text: string, maxLength: number): string {
  const [firstBlock = ''] = splitDirectionBlocks(text);
  const line = firstBlock.replace(/[ \t\n]+/g, ' ');
  if (line.length <= maxLength) return line;
  const wordEndIndex = line.lastIndexOf(' ', maxLength);
  return `${line.slice(0, wordEndIndex > 0 ? wordEndIndex : maxLength)}…`;
}

/** The item's name, or else its first words. */
export function getItemShortName(item: Item, language: Language): string {
  return item.name?.[language] ?? createExcerpt(item.textPlain, SHORT_NAME_LENGTH);
}
