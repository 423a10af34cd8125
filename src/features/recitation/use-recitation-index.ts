import { useState } from 'react';

import type { Progress, Recitation } from '@/domain/practice/recitation';
import { useServices } from '@/features/common/services-context';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';

/** The index of the step on screen, which is saved. It equals the step count on the last page. */
export function useRecitationIndex(
  recitation: Recitation,
  { day, hasTaps }: Progress,
): readonly [index: number, setIndex: (index: number) => void] {
  const { recitationPositions } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const [index, setIndex] = useState(() => recitationPositions.getResumeIndex(recitation));

  // The next sitting can begin while the screen is still open.
  const [previous, setPrevious] = useState({ day, hasTaps });
  if (previous.day !== day || previous.hasTaps !== hasTaps) {
    setPrevious({ day, hasTaps });
    if (!hasTaps) setIndex(0);
  }

  const saveIndex = (newIndex: number): void => {
    setIndex(newIndex);
    recitationPositions.saveIndex(recitation, newIndex).catch(handleSaveFailure);
  };
  return [Math.min(index, recitation.steps.length), saveIndex];
}
