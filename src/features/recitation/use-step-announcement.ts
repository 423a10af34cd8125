import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Item } from '@/domain/book/item';
import { detectLanguage } from '@/domain/text/script';
import { useItemLabels } from '@/features/common/use-item-labels';
import { useLocalization } from '@/features/common/use-localization';
import { announceMessage } from '@/ui/announce';

const ANNOUNCED_WORD_COUNT = 8;

/** Tells a screen reader which item has replaced the previous one. */
export function useStepAnnouncement(item: Item): void {
  const { t } = useLingui();
  const { text, status, name } = useItemLabels(item);
  const { repeat } = item;
  const formattedCount = useLocalization().formatNumber(repeat);
  const announcedItemId = useRef(item.id);

  const announceItem = useEffectEvent(() => {
    const times = t`${plural(repeat, { one: 'Next, once', other: `Next, ${formattedCount} times` })}`;
    announceMessage([times, status, name].filter(Boolean).join('. '));
    announceMessage(text.split(/\s/, ANNOUNCED_WORD_COUNT).join(' '), detectLanguage(text, 'ar'));
  });

  useEffect(() => {
    if (announcedItemId.current !== item.id) announceItem();
    announcedItemId.current = item.id;
  }, [item.id]);
}
