import { useLingui } from '@lingui/react/macro';

import { TARGET_RANGE } from '@/domain/counting/counter-session';
import type { CustomItemFieldError } from '@/domain/custom-items/custom-item-input';
import { useLocalization } from '@/features/common/use-localization';

export function useFieldErrorFormatter(): (error: CustomItemFieldError) => string {
  const { t } = useLingui();
  const { formatNumber } = useLocalization();
  return (error) => {
    switch (error.kind) {
      case 'blank':
        return t`Write the words of the supplication.`;
      case 'invalidCount': {
        const min = formatNumber(TARGET_RANGE.min);
        const max = formatNumber(TARGET_RANGE.max);
        return t`Enter a whole number from ${min} to ${max}.`;
      }
      case 'tooLong': {
        const maxLength = formatNumber(error.maxLength);
        const length = formatNumber(error.length);
        return t`Use at most ${maxLength} characters. This has ${length}.`;
      }
    }
  };
}
