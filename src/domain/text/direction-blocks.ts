import type { Language } from '@/domain/language';

import { detectLanguage } from './script';

/** Splits `text` at each line that starts in the other direction. Joining with `\n` reverses it. */
export function splitDirectionBlocks(text: string): string[] {
  const blocks: { language: Language; lines: string[] }[] = [];
  for (const line of text.split('\n')) {
    const block = blocks.at(-1);
    const language = detectLanguage(line, block?.language ?? detectLanguage(text, 'ar'));
    if (block?.language === language) block.lines.push(line);
    else blocks.push({ language, lines: [line] });
  }
  return blocks.map(({ lines }) => lines.join('\n'));
}
