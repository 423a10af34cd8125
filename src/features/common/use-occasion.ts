import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';

import type { Item } from '@/domain/book/item';
import type { Occasion } from '@/domain/book/occasion';
import { getChapterOccasions } from '@/domain/practice/daily-set';
import { useEffectWhileFocused } from '@/ui/use-effect-while-focused';

import { useServices } from './services-context';

export interface OccasionSelection {
  readonly occasions: readonly Occasion[];
  /** Null for a chapter that has no occasions. */
  readonly occasion: Occasion | null;
}

export function selectOccasion(occasion: Occasion): void {
  router.setParams({ occasion });
}

/** The route's `occasion` parameter, or else the preselection, which suits `item` if given. */
export function useOccasion(chapterId: number | null, item?: Item): OccasionSelection {
  const { practice, device } = useServices();
  const { occasion: parameter } = useLocalSearchParams();
  // Memoized so that the wording never changes while it is being read.
  const preselection = useMemo(
    () => practice.preselectOccasion(chapterId, item),
    [practice, chapterId, item],
  );

  // A screen left open since the morning must show the evening when the reader comes back to it.
  useEffectWhileFocused(
    useCallback(() => {
      let previous = practice.preselectOccasion(chapterId, item);
      return device.subscribeToForeground(() => {
        const current = practice.preselectOccasion(chapterId, item);
        if (current && current !== previous) selectOccasion(current);
        previous = current;
      });
    }, [practice, device, chapterId, item]),
  );

  const occasions = chapterId === null ? [] : getChapterOccasions(chapterId);
  return {
    occasions,
    occasion: occasions.find((occasion) => occasion === parameter) ?? preselection,
  };
}
