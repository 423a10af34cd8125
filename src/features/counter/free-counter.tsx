import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CountPad } from '@/features/common/count-pad';
import { CountingLayout } from '@/features/common/counting-layout';
import { useServices } from '@/features/common/services-context';
import { UndoTapButton } from '@/features/common/undo-tap-button';
import { useObservable } from '@/features/common/use-observable';
import { useTapReporter } from '@/features/common/use-tap-reporter';
import { useKeyHandlers } from '@/ui/use-key-handlers';

import { ResetButton } from './reset-button';
import { TargetButton } from './target-button';

const MAX_RING_SIZE = 280;

export function FreeCounter(): ReactElement {
  const { freeCounter } = useServices();
  const { width, height } = useWindowDimensions();
  const { count, target } = useObservable(freeCounter.session);
  const reportTap = useTapReporter();
  const handleTap = (): void => reportTap(freeCounter.addTap());
  useKeyHandlers({ onSpace: handleTap });

  const ringSize = Math.round(Math.min(MAX_RING_SIZE, width * 0.7, height * 0.5));
  return (
    <CountingLayout
      pad={<CountPad count={count} target={target} ringSize={ringSize} onTap={handleTap} />}
    >
      <UndoTapButton canUndo={count > 0} onUndo={() => freeCounter.undoTap()} />
      <TargetButton target={target} />
      <ResetButton onReset={() => freeCounter.resetCount()} />
    </CountingLayout>
  );
}
