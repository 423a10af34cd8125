import { useState } from 'react';

import { isCountable, isItemComplete } from '@/domain/practice/completion';
import { getProgress, type Progress, type Recitation } from '@/domain/practice/recitation';
import { findNextIndex } from '@/domain/practice/recitation-position';
import { useServices } from '@/features/common/services-context';
import { useTapReporter } from '@/features/common/use-tap-reporter';

import { useRecitationIndex } from './use-recitation-index';
import { useTimeout } from './use-timeout';

// A completed item stays on screen for this long, and absorbs a stray extra tap.
const COMPLETION_PAUSE_MS = 450;
// Nobody has read a new item within this time, so no tap may complete it yet.
const MIN_READING_TIME_MS = 550;

export interface RecitationControls {
  readonly index: number;
  readonly canUndo: boolean;
  readonly handleTap: () => void;
  readonly undoTap: () => Promise<void>;
  readonly showPrevious: () => void;
  readonly showNext: () => void;
  readonly showStep: (index: number) => void;
}

export function useRecitationControls(
  recitation: Recitation,
  progress: Progress,
): RecitationControls {
  const { steps } = recitation;
  const { counting, practice } = useServices();
  const reportTap = useTapReporter();
  const tapPause = useTimeout();
  const [index, setIndex] = useRecitationIndex(recitation, progress);
  const [lastTappedIndex, setLastTappedIndex] = useState<number>();

  const getCount = (stepIndex: number): number => {
    const step = steps[stepIndex];
    return step ? (progress.counts.get(step.item.id) ?? 0) : 0;
  };
  const step = steps[index];
  const needsTaps =
    step !== undefined && isCountable(step.item) && !isItemComplete(step.item, progress.counts);
  // The tap to take back may belong to an item that has since been completed or skipped.
  const undoIndex = getCount(index) > 0 ? index : (lastTappedIndex ?? index - 1);

  const showStep = (newIndex: number): void => {
    tapPause.cancel();
    setIndex(newIndex);
  };

  const advanceAfterTap = (): void => {
    const nextIndex = findNextIndex(getProgress(steps, practice.state.get()), index);
    showStep(nextIndex);
    const remainingCount = (steps[nextIndex]?.item.repeat ?? 0) - getCount(nextIndex);
    if (remainingCount === 1) tapPause.start(MIN_READING_TIME_MS);
  };

  const handleTap = (): void => {
    if (!step || tapPause.isPending()) return;
    if (!needsTaps) return advanceAfterTap();
    if (lastTappedIndex !== index) setLastTappedIndex(index);
    reportTap(counting.addTap(step, { steps, stopsAtTarget: true }), () => {
      tapPause.start(COMPLETION_PAUSE_MS, advanceAfterTap);
    });
  };

  const undoTap = async (): Promise<void> => {
    const undoneStep = steps[undoIndex];
    if (!undoneStep) return;
    showStep(undoIndex);
    await counting.undoTap(undoneStep);
  };

  return {
    index,
    canUndo: getCount(undoIndex) > 0,
    handleTap,
    undoTap,
    showStep,
    showPrevious: () => showStep(Math.max(index - 1, 0)),
    showNext: () =>
      showStep(needsTaps ? findNextIndex(progress, index) : Math.min(index + 1, steps.length)),
  };
}
