import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';

import type { ItemRole } from '@/domain/book/book';
import { getItemReference, getItemText, isCustomItem, type Item } from '@/domain/book/item';
import type { LocalizedText } from '@/domain/language';
import { stripDiacritics } from '@/domain/text/diacritics';

import { useLocalization } from './use-localization';
import { useSetting } from './use-setting';

const STATUS_LABELS: Record<ItemRole | 'guidance' | 'custom', MessageDescriptor> = {
  alternative: msg`Alternative wording`,
  reply: msg`Reply`,
  conditional: msg`Only when it applies`,
  optional: msg`Optional`,
  guidance: msg`Guidance`,
  custom: msg`Your own supplication`,
};

export interface ItemLabels {
  readonly text: string;
  /** Says how the item differs from an ordinary one that is recited in its turn. */
  readonly status: string | undefined;
  readonly name: string | undefined;
  readonly note: string | undefined;
  readonly virtue: string | undefined;
  readonly sources: readonly string[];
}

function getStatus(item: Item): keyof typeof STATUS_LABELS | null {
  if (isCustomItem(item)) return 'custom';
  return item.kind === 'guidance' ? 'guidance' : item.role;
}

/** An item's texts in the interface's language and the reader's diacritics mode. */
export function useItemLabels(item: Item): ItemLabels {
  const { i18n } = useLingui();
  const { language } = useLocalization();
  const showDiacritics = useSetting('showDiacritics');
  const localizeText = (text: LocalizedText | null): string | undefined =>
    text && !showDiacritics ? stripDiacritics(text[language]) : text?.[language];
  const status = getStatus(item);
  return {
    text: getItemText(item, showDiacritics),
    status: status ? i18n._(STATUS_LABELS[status]) : undefined,
    name: localizeText(item.name),
    note: localizeText(item.note),
    virtue: localizeText(item.virtue),
    sources: [localizeText(item.quranReference) ?? '', getItemReference(item, language)].filter(
      Boolean,
    ),
  };
}
