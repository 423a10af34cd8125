import { useLingui } from '@lingui/react/macro';

import type { Step } from '@/domain/practice/recitation';

import { useLocalization } from './use-localization';
import { useCount } from './use-progress';

interface CountStatus {
  readonly count: number;
  /** What is left, or that it is done. */
  readonly status: string;
}

export function useCountStatus(step: Step): CountStatus {
  const { t } = useLingui();
  const count = useCount(step);
  const remainingCount = useLocalization().formatNumber(step.item.repeat - count);
  return { count, status: count >= step.item.repeat ? t`Done` : t`${remainingCount} left` };
}
