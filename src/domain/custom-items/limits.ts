export const MAX_CUSTOM_ITEM_COUNT = 1000;

/** In UTF-16 code units, as `String.length` counts. `repeat` is limited by TARGET_RANGE. */
export const CUSTOM_ITEM_MAX_LENGTHS = { text: 5000, title: 80, source: 200 } as const;
