import type { Item } from '@/domain/book/item';

/** Counts by item id. A missing item has a count of 0. */
export type Counts = ReadonlyMap<number, number>;

export function isCountable(item: Item): boolean {
  return item.kind === 'recitation';
}

export function isRequired(item: Item): boolean {
  return isCountable(item) && item.role === null;
}

export function isItemComplete(item: Item, counts: Counts): boolean {
  return (counts.get(item.id) ?? 0) >= item.repeat;
}

/** An alternative with several parts is complete only when all of its parts are. */
export function isChoiceComplete(item: Item, items: readonly Item[], counts: Counts): boolean {
  if (item.role !== 'alternative') return isItemComplete(item, counts);
  return items.every((part) => part.number !== item.number || isItemComplete(part, counts));
}

/** A set needs all of its required items. One that has none needs any one of its items. */
export function isSetComplete(items: readonly Item[], counts: Counts): boolean {
  const requiredItems = items.filter(isRequired);
  return requiredItems.length > 0
    ? requiredItems.every((item) => isItemComplete(item, counts))
    : items.some((item) => isChoiceComplete(item, items, counts));
}

export function getUnfinishedItems(items: readonly Item[], counts: Counts): Item[] {
  return items.filter((item) => isRequired(item) && !isItemComplete(item, counts));
}
