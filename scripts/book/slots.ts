/** Matches `[Arabic|English label]`, capturing both parts. */
export const SLOT = /\[([^[\]|]+)\|([^[\]|]+)\]/g;

export function removeSlotLabels(text: string): string {
  return text.replace(SLOT, '[$1]');
}
