import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CountPad } from '@/features/common/count-pad';
import { CountingLayout } from '@/features/common/counting-layout';
import { useServices } from '@/features/common/services-context';
import { UndoTapButton } from '@/features/common/undo-tap-button';
import { useObservable, useSelector } from '@/features/common/use-observable';
import { useTapReporter } from '@/features/common/use-tap-reporter';
import { useKeyHandlers } from '@/ui/use-key-handlers';

import { ResetButton } from './reset-button';
import { TargetButton } from './target-button';

const MAX_RING_SIZE = 280;

// Observes the count by itself, so that a tap does not render the rest of the screen.
function FreeCountPad(): ReactElement {
  const { freeCounter } = useServices();
  const { width, height } = useWindowDimensions();
  const { count, target } = useObservable(freeCounter.session);
  const reportTap = useTapReporter();
  const handleTap = (): void => reportTap(freeCounter.addTap());
  useKeyHandlers({ onSpace: handleTap });
  const ringSize = Math.round(Math.min(MAX_RING_SIZE, width * 0.7, height * 0.5));
  return <CountPad count={count} target={target} ringSize={ringSize} onTap={handleTap} />;
}

export function FreeCounter(): ReactElement {
  const { freeCounter } = useServices();
  const canUndo = useSelector(freeCounter.session, ({ count }) => count > 0);
  const target = useSelector(freeCounter.session, (session) => session.target);
  return (
    <CountingLayout pad={<FreeCountPad />}>
      <UndoTapButton canUndo={canUndo} onUndo={() => freeCounter.undoTap()} />
      <TargetButton target={target} />
      <ResetButton onReset={() => freeCounter.resetCount()} />
    </CountingLayout>
  );
}
