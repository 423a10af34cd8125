import { useLingui } from '@lingui/react/macro';
import { createContext, type ReactElement, use } from 'react';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { COLUMN_STYLE } from '@/ui/tokens';

/** Null while the reader's database is open. */
export const RetryDatabaseContext = createContext<(() => void) | null>(null);

export function ReadOnlyNotice(): ReactElement | null {
  const { t } = useLingui();
  const retryDatabase = use(RetryDatabaseContext);
  if (!retryDatabase) return null;
  return (
    <View style={COLUMN_STYLE}>
      <Notice isWarning message={t`Your saved data could not be opened`}>
        <Button variant="secondary" label={t`Try again`} onPress={retryDatabase} />
      </Notice>
    </View>
  );
}
