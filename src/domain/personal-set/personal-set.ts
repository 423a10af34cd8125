import type { Item } from '@/domain/book/item';
import type { ItemSet } from '@/domain/practice/sitting';

/** One item of "My daily set", with the reader's own position and count. */
export interface PersonalSetEntry {
  readonly itemId: number;
  readonly position: number;
  readonly repeat: number;
}

export function sortEntries(entries: Iterable<PersonalSetEntry>): PersonalSetEntry[] {
  return [...entries].sort((a, b) => a.position - b.position);
}

/** Renumbers `entries` with `entry` at `index`, which is clamped. An entry of the same item is replaced. */
export function insertEntry(
  entries: readonly PersonalSetEntry[],
  entry: PersonalSetEntry,
  index: number,
): PersonalSetEntry[] {
  const ordered = sortEntries(entries).filter(({ itemId }) => itemId !== entry.itemId);
  ordered.splice(Math.max(0, index), 0, entry);
  return ordered.map((current, position) => ({ ...current, position }));
}

/** Puts a removed `entry` back, before any entry that has taken its position since. */
export function reinsertEntry(
  entries: readonly PersonalSetEntry[],
  entry: PersonalSetEntry,
): PersonalSetEntry[] {
  const index = entries.filter(({ position }) => position < entry.position).length;
  return insertEntry(entries, entry, index);
}

export function createPersonalSet(items: readonly Item[]): ItemSet {
  // The reader chose each item for every day, so none of them is optional here.
  const requiredItems = items.map((item) => ({ ...item, role: null }));
  return { items: requiredItems, occasion: 'personal', dailySetId: 'personal' };
}
