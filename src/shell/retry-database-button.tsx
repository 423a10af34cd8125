import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { AlertText } from '@/ui/alert-text';
import { Button, type ButtonVariant } from '@/ui/button';

interface RetryDatabaseButtonProps {
  readonly variant?: ButtonVariant;
  /** Resolves after the attempt. A successful one unmounts this button. */
  readonly onRetry: () => Promise<void>;
}

export function RetryDatabaseButton({ variant, onRetry }: RetryDatabaseButtonProps): ReactElement {
  const { t } = useLingui();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const handlePress = (): void => {
    setHasRetryFailed(false);
    void onRetry().then(() => setHasRetryFailed(true));
  };
  return (
    <>
      <Button variant={variant} label={t`Try again`} onPress={handlePress} />
      {hasRetryFailed && (
        <AlertText
          variant="caption"
          tone="danger"
          align="center"
          message={t`It still will not open. Check your device’s free space, or restart the app.`}
        />
      )}
    </>
  );
}
