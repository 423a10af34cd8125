import { useMemo } from 'react';

import { getProgress, type Progress, type Step } from '@/domain/practice/recitation';
import { resolveSitting } from '@/domain/practice/sitting';

import { usePracticeState } from './use-practice-state';

export function useProgress(steps: readonly Step[]): Progress {
  const state = usePracticeState();
  return useMemo(() => getProgress(steps, state), [steps, state]);
}

export function useCount({ item, set }: Step): number {
  return resolveSitting(set, usePracticeState()).counts.get(item.id) ?? 0;
}
