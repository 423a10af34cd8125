import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';

import { useLocalization } from '@/features/common/use-localization';
import { announceMessage } from '@/ui/announce';
import { useEffectWhileFocused } from '@/ui/use-effect-while-focused';

const DEBOUNCE_MS = 800;

/** Tells a screen reader the result count once it has settled. Null means not yet known. */
export function useResultAnnouncement(resultCount: number | null): void {
  const { t } = useLingui();
  const { formatNumber } = useLocalization();
  useEffectWhileFocused(
    useCallback(() => {
      if (resultCount === null) return;
      const timer = setTimeout(() => {
        const formattedCount = formatNumber(resultCount);
        announceMessage(
          t`${plural(resultCount, { one: `${formattedCount} result`, other: `${formattedCount} results` })}`,
        );
      }, DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }, [formatNumber, resultCount, t]),
  );
}
