import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MAX_CUSTOM_ITEM_COUNT } from '@/domain/custom-items/limits';
import { useLocalization } from '@/features/common/use-localization';
import { Notice } from '@/ui/notice';

export function LimitNotice(): ReactElement {
  const { t } = useLingui();
  const maxCount = useLocalization().formatNumber(MAX_CUSTOM_ITEM_COUNT);
  return (
    <Notice
      isWarning
      message={t`You have ${maxCount} supplications of your own, which is the most the app keeps. Delete one to add another.`}
    />
  );
}
