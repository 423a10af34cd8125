import { localizeDigits } from '@/domain/text/digits';
import type { Dictionary } from './schema';

// A hadith number, or a volume and page such as 1/562.
const LOCATOR = / \d+(\/\d+)?$/;

/** Returns null when the collection of `source` is not in `collectionNames`. */
export function translateSource(source: string, collectionNames: Dictionary): string | null {
  const collection = source.replace(LOCATOR, '');
  const arabicName = collectionNames[collection];
  if (arabicName === undefined) return null;
  return arabicName + localizeDigits(source.slice(collection.length), 'ar');
}
