import { useLingui } from '@lingui/react/macro';
import { createContext, type ReactElement, use } from 'react';
import { View } from 'react-native';

import { Notice } from '@/ui/notice';
import { COLUMN_STYLE } from '@/ui/tokens';

import { RetryDatabaseButton } from './retry-database-button';

/** Null while the reader's database is open. */
export const RetryDatabaseContext = createContext<(() => Promise<void>) | null>(null);

export function ReadOnlyNotice(): ReactElement | null {
  const { t } = useLingui();
  const retryDatabase = use(RetryDatabaseContext);
  if (!retryDatabase) return null;
  return (
    <View style={COLUMN_STYLE}>
      <Notice isWarning message={t`Your saved data could not be opened`}>
        <RetryDatabaseButton variant="secondary" onRetry={retryDatabase} />
      </Notice>
    </View>
  );
}
