import { parseTarget } from '@/domain/counting/counter-session';
import { hasVisibleCharacter } from '@/domain/text/visible-text';

import type { CustomItem } from './custom-item';
import { CUSTOM_ITEM_MAX_LENGTHS } from './limits';

export const CUSTOM_ITEM_FIELDS = ['text', 'repeat', 'title', 'source'] as const;

export type CustomItemField = (typeof CUSTOM_ITEM_FIELDS)[number];
export type CustomItemValues = Pick<CustomItem, CustomItemField>;
/** The fields as they were typed. */
export type CustomItemInput = Readonly<Record<CustomItemField, string>>;

export type CustomItemFieldError =
  | { readonly kind: 'blank' | 'invalidCount' }
  | { readonly kind: 'tooLong'; readonly length: number; readonly maxLength: number };

export interface ParsedCustomItem {
  /** Null if any field has an error. */
  readonly values: CustomItemValues | null;
  readonly errors: Partial<Record<CustomItemField, CustomItemFieldError>>;
}

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;

/** Changes no letter or mark: Unicode normalization would reorder Arabic vowel marks. */
function cleanText(input: string): string {
  const text = input.replace(LINE_BREAKS, '\n').replace(CONTROL_CHARACTERS, '').trim();
  return hasVisibleCharacter(text) ? text : '';
}

function cleanLine(input: string): string {
  return cleanText(input).replace(/\s+/g, ' ');
}

export function parseCustomItemInput(input: CustomItemInput): ParsedCustomItem {
  const strings = {
    text: cleanText(input.text),
    title: cleanLine(input.title),
    source: cleanLine(input.source),
  };
  const repeat = parseTarget(input.repeat);

  const errors: ParsedCustomItem['errors'] = {};
  if (strings.text === '') errors.text = { kind: 'blank' };
  if (repeat === null) errors.repeat = { kind: 'invalidCount' };
  for (const field of ['text', 'title', 'source'] as const) {
    const { length } = strings[field];
    const maxLength = CUSTOM_ITEM_MAX_LENGTHS[field];
    if (length > maxLength) errors[field] = { kind: 'tooLong', length, maxLength };
  }

  if (repeat === null || Object.keys(errors).length > 0) return { values: null, errors };
  const { text, title, source } = strings;
  return { values: { text, repeat, title: title || null, source: source || null }, errors };
}
