import type { ReactElement, ReactNode } from 'react';

import type { Recitation } from '@/domain/practice/recitation';
import { useProgress } from '@/features/common/use-progress';
import { useKeyHandlers } from '@/ui/use-key-handlers';

import { ProgressStrip } from './progress-strip';
import { RecitationEnd } from './recitation-end';
import { RecitationStep } from './recitation-step';
import { useRecitationControls } from './use-recitation-controls';

interface GuidedRecitationProps {
  readonly recitation: Recitation;
  readonly header: ReactNode;
}

export function GuidedRecitation({ recitation, header }: GuidedRecitationProps): ReactElement {
  const progress = useProgress(recitation.steps);
  const controls = useRecitationControls(recitation, progress);
  const item = progress.items[controls.index];
  useKeyHandlers({
    onSpace: controls.handleTap,
    onForward: controls.showNext,
    onBackward: controls.showPrevious,
  });

  if (!item) return <RecitationEnd progress={progress} controls={controls} header={header} />;
  return (
    <>
      {progress.items.length > 1 && <ProgressStrip progress={progress} index={controls.index} />}
      <RecitationStep
        item={item}
        count={progress.counts.get(item.id) ?? 0}
        controls={controls}
        header={header}
      />
    </>
  );
}
