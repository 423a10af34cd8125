import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/button';

import { FailureScreen } from './failure-screen';

interface UnexpectedFailureProps {
  readonly onRetry: () => void;
  readonly onOpenIndex?: () => void;
}

export function UnexpectedFailure({ onRetry, onOpenIndex }: UnexpectedFailureProps): ReactElement {
  const { t } = useLingui();
  return (
    <FailureScreen
      title={t`This page could not be shown`}
      message={t`Nothing that you saved has been lost.`}
    >
      <Button label={t`Try again`} onPress={onRetry} />
      {onOpenIndex && (
        <Button variant="secondary" label={t`Go to the Index`} onPress={onOpenIndex} />
      )}
    </FailureScreen>
  );
}
