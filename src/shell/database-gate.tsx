import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { DatabaseStatus } from '@/services/launcher';
import { Button } from '@/ui/button';

import { FailureScreen } from './failure-screen';
import { RetryDatabaseContext } from './read-only-notice';
import { RetryDatabaseButton } from './retry-database-button';

interface DatabaseGateProps {
  readonly status: DatabaseStatus;
  readonly onRetry: () => Promise<void>;
  readonly children: ReactNode;
}

/** Shows `children` when the reader's database is open, or the reader chose to go on without it. */
export function DatabaseGate({ status, onRetry, children }: DatabaseGateProps): ReactElement {
  const { t } = useLingui();
  const [isReadOnlyAccepted, setIsReadOnlyAccepted] = useState(false);

  if (status === 'locked') {
    return (
      <FailureScreen
        icon="AppWindow"
        title={t`The app is open in another tab`}
        message={t`It runs in one tab at a time, so that no count is lost.`}
      >
        <Button label={t`Use it here`} onPress={() => void onRetry()} />
      </FailureScreen>
    );
  }
  if (status === 'failed' && !isReadOnlyAccepted) {
    return (
      <FailureScreen
        title={t`Your saved data could not be opened`}
        message={t`You can still read the book, but nothing can be saved for now.`}
      >
        <RetryDatabaseButton onRetry={onRetry} />
        <Button
          variant="secondary"
          label={t`Read the book`}
          onPress={() => setIsReadOnlyAccepted(true)}
        />
      </FailureScreen>
    );
  }
  return (
    <RetryDatabaseContext value={status === 'failed' ? onRetry : null}>
      {children}
    </RetryDatabaseContext>
  );
}
