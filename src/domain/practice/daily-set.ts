import { DAY_PERIODS, type Occasion, PRAYERS } from '@/domain/book/occasion';

export const WAKING_CHAPTER_ID = 1;
export const AFTER_PRAYER_CHAPTER_ID = 25;
export const MORNING_EVENING_CHAPTER_ID = 27;
export const SLEEP_CHAPTER_ID = 28;

/** In the order of a day. */
export const BOOK_SET_IDS = [
  'waking',
  'fajr',
  'morning',
  'dhuhr',
  'asr',
  'evening',
  'maghrib',
  'isha',
  'sleep',
] as const;
export const DAILY_SET_IDS = [...BOOK_SET_IDS, 'personal'] as const;

export type DailySetId = (typeof DAILY_SET_IDS)[number];
export type BookSetId = (typeof BOOK_SET_IDS)[number];

/** A chapter as it is read on one occasion. */
export interface ChapterView {
  readonly chapterId: number;
  readonly occasion: Occasion | null;
}

export function getChapterOccasions(chapterId: number): readonly Occasion[] {
  if (chapterId === MORNING_EVENING_CHAPTER_ID) return DAY_PERIODS;
  return chapterId === AFTER_PRAYER_CHAPTER_ID ? PRAYERS : [];
}

export function getChapterView(setId: BookSetId): ChapterView {
  switch (setId) {
    case 'waking':
      return { chapterId: WAKING_CHAPTER_ID, occasion: null };
    case 'sleep':
      return { chapterId: SLEEP_CHAPTER_ID, occasion: null };
    case 'morning':
    case 'evening':
      return { chapterId: MORNING_EVENING_CHAPTER_ID, occasion: setId };
    default:
      return { chapterId: AFTER_PRAYER_CHAPTER_ID, occasion: setId };
  }
}

export function getBookSetId({ chapterId, occasion }: ChapterView): BookSetId | null {
  if (chapterId === WAKING_CHAPTER_ID) return 'waking';
  return chapterId === SLEEP_CHAPTER_ID ? 'sleep' : occasion;
}
