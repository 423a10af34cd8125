import type { CustomItem } from '@/domain/custom-items/custom-item';

import { mergeRows } from './merge-rows';

function getContentKey({ text, title, source }: CustomItem): string {
  return JSON.stringify([text, title, source]);
}

/**
 * When an item's wording differs between the two sides, the local version keeps the id, and the
 * backup's version is added under the next free id, unless some item already has that wording.
 */
export function mergeCustomItems(
  local: readonly CustomItem[],
  backup: readonly CustomItem[],
): CustomItem[] {
  const items = mergeRows(local, backup, ({ id }) => id);
  const usedIds = new Set(items.map(({ id }) => id));
  const contentKeys = new Set(items.map(getContentKey));
  for (const item of backup) {
    const contentKey = getContentKey(item);
    if (contentKeys.has(contentKey)) continue;
    let { id } = item;
    while (usedIds.has(id)) id += 1;
    items.push({ ...item, id });
    usedIds.add(id);
    contentKeys.add(contentKey);
  }
  return items;
}
