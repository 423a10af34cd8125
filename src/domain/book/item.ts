import type { CustomItem } from '@/domain/custom-items/custom-item';
import type { Language } from '@/domain/language';
import { stripDiacritics } from '@/domain/text/diacritics';

import type { BookItem } from './book';

/** Anything that can be displayed, counted, starred and shared: a book item or a custom item. */
export interface Item extends Omit<
  BookItem,
  'chapterId' | 'order' | 'number' | 'searchKey' | 'meaning'
> {
  /** Null for a custom item, as are `number` and `meaning`. */
  readonly chapterId: number | null;
  readonly number: number | null;
  readonly meaning: string | null;
}

export function convertCustomItem({ id, text, repeat, title, source }: CustomItem): Item {
  return {
    id,
    chapterId: null,
    number: null,
    kind: 'recitation',
    role: null,
    textAr: text,
    // A list converts up to a thousand items, and shows only a few.
    get textPlain() {
      return stripDiacritics(text);
    },
    repeat,
    occasions: [],
    isOncePerDay: false,
    reference: source ?? '',
    referenceAr: source ?? '',
    quran: [],
    quranReference: null,
    name: title === null ? null : { ar: title, en: title },
    aliases: [],
    note: null,
    virtue: null,
    meaning: null,
    transliteration: null,
  };
}

export function isCustomItem(item: Item): boolean {
  return item.chapterId === null;
}

export function getItemText(item: Item, showDiacritics: boolean): string {
  return showDiacritics ? item.textAr : item.textPlain;
}

export function getItemReference(item: Item, language: Language): string {
  return language === 'ar' ? item.referenceAr : item.reference;
}
