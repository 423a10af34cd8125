import { useMemo } from 'react';

import { getProgress, type Progress, type Step } from '@/domain/practice/recitation';

import { useServices } from './services-context';
import { useFocusedObservable } from './use-focused-observable';

export function useProgress(steps: readonly Step[]): Progress {
  const state = useFocusedObservable(useServices().practice.state);
  return useMemo(() => getProgress(steps, state), [steps, state]);
}

export function useCount(step: Step): number {
  const { practice } = useServices();
  return useFocusedObservable(useMemo(() => practice.observeCount(step), [practice, step]));
}
