import { useMemo } from 'react';

import { getProgress, type Progress, type Step } from '@/domain/practice/recitation';
import { resolveSitting } from '@/domain/practice/sitting';

import { useServices } from './services-context';
import { useObservable, useSelector } from './use-observable';

export function useProgress(steps: readonly Step[]): Progress {
  const state = useObservable(useServices().practice.state);
  return useMemo(() => getProgress(steps, state), [steps, state]);
}

export function useCount({ item, set }: Step): number {
  const { practice } = useServices();
  return useSelector(
    practice.state,
    (state) => resolveSitting(set, state).counts.get(item.id) ?? 0,
  );
}
