import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { useLocalization } from '@/features/common/use-localization';

export function useOffsetFormatter(): (offsetMinutes: number) => string {
  const { t } = useLingui();
  const { formatNumber } = useLocalization();
  return (offsetMinutes) => {
    if (offsetMinutes === 0) return t`As calculated`;
    const count = Math.abs(offsetMinutes);
    const formattedCount = formatNumber(count);
    return offsetMinutes < 0
      ? t`${plural(count, { one: `${formattedCount} minute earlier`, other: `${formattedCount} minutes earlier` })}`
      : t`${plural(count, { one: `${formattedCount} minute later`, other: `${formattedCount} minutes later` })}`;
  };
}
