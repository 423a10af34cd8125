import type { Language, LocalizedText } from '@/domain/language';
import type { Occasion } from './occasion';

export const TOPICS = [
  'daily',
  'prayer',
  'home',
  'food',
  'travel',
  'distress',
  'sickness',
  'people',
  'nature',
  'hajj',
  'praise',
] as const;

/** A set is complete without the items that have one of these roles. */
export const ITEM_ROLES = ['alternative', 'reply', 'conditional', 'optional'] as const;

export type Topic = (typeof TOPICS)[number];
export type ItemRole = (typeof ITEM_ROLES)[number];

export interface Chapter {
  readonly id: number;
  readonly order: number;
  readonly titleAr: string;
  readonly titleEn: string;
  readonly itemIds: readonly number[];
  readonly topics: readonly Topic[];
  /** Everyday search phrases in Arabic, English and Latin spelling. */
  readonly keywords: readonly string[];
}

export interface BookItem {
  readonly id: number;
  readonly chapterId: number;
  /** 1-based position in the chapter. */
  readonly order: number;
  /** The printed entry number, shared by all parts of an entry. */
  readonly number: number;
  /** Guidance has nothing to recite, and therefore no counter. */
  readonly kind: 'recitation' | 'guidance';
  readonly role: ItemRole | null;
  /** Only the words to say. Verses are enclosed in ﴿ ﴾, slots in [ ]. */
  readonly textAr: string;
  readonly textPlain: string;
  readonly searchKey: string;
  readonly repeat: number;
  /** Empty when the item belongs to every occasion of its chapter. */
  readonly occasions: readonly Occasion[];
  /** True when all of the day's occasions share one count. */
  readonly isOncePerDay: boolean;
  readonly reference: string;
  readonly referenceAr: string;
  /** Passages shown in full, such as `2:255` or `112`. */
  readonly quran: readonly string[];
  /** Surah names and verse numbers of every passage and excerpt in the text. */
  readonly quranReference: LocalizedText | null;
  readonly name: LocalizedText | null;
  /** Further names that people search for. */
  readonly aliases: readonly string[];
  readonly note: LocalizedText | null;
  readonly virtue: LocalizedText | null;
  readonly meaning: string;
  /** Null for guidance. */
  readonly transliteration: string | null;
}

export interface Book {
  readonly chapters: readonly Chapter[];
  readonly items: readonly BookItem[];
}

export function getChapterTitle(chapter: Chapter, language: Language): string {
  return language === 'ar' ? chapter.titleAr : chapter.titleEn;
}
