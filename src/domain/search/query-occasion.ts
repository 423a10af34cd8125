import { type Occasion, OCCASIONS } from '@/domain/book/occasion';

import { listArticleVariants } from './arabic-stems';
import type { Query } from './query';

// In normalized spelling, without the article.
const OCCASION_WORDS: Readonly<Record<Occasion, readonly string[]>> = {
  morning: ['morning', 'صباح', 'صبح', 'sabah', 'sabaah', 'subah', 'subh'],
  evening: ['evening', 'مسا', 'شام', 'masa', 'masaa', 'sham', 'shaam'],
  fajr: ['fajr', 'fajar', 'فجر'],
  dhuhr: ['dhuhr', 'duhr', 'zuhr', 'zohar', 'ظهر'],
  asr: ['asr', 'asar', 'عصر'],
  maghrib: ['maghrib', 'magrib', 'مغرب'],
  isha: ['isha', 'esha', 'عشا'],
};

/** Returns the occasion that the query names, or null when it names none or several. */
export function findQueryOccasion({ words }: Query): Occasion | null {
  const variants = words.flatMap(listArticleVariants);
  const [occasion = null, ...otherOccasions] = OCCASIONS.filter((candidate) =>
    OCCASION_WORDS[candidate].some((word) => variants.includes(word)),
  );
  return otherOccasions.length === 0 ? occasion : null;
}
