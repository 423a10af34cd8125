import { COUNTING_SECTION, READING_SECTION } from './book-sections';
import { EMPTY_SECTION } from './empty-section';
import { FAILURES_SECTION } from './failures-section';
import { PURCHASES_SECTION } from './purchases-section';
import { COLLECTIONS_SECTION, SCHEDULE_SECTION } from './reader-data-sections';

/** Every screen, sheet, confirmation and kind of toast, both empty and with data. */
export const TOUR = [
  READING_SECTION,
  COUNTING_SECTION,
  EMPTY_SECTION,
  COLLECTIONS_SECTION,
  SCHEDULE_SECTION,
  PURCHASES_SECTION,
  FAILURES_SECTION,
];
