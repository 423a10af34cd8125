import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { combineUnsubscribes } from '@/domain/observable';
import type { PracticeState } from '@/domain/practice/sitting';

import { useServices } from './services-context';

/** A hidden screen catches up when it is shown again, so that a tap renders only the visible one. */
export function usePracticeState(): PracticeState {
  const { state } = useServices().practice;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) =>
      combineUnsubscribes([
        navigation.addListener('focus', listener),
        state.subscribe(() => {
          if (navigation.isFocused()) listener();
        }),
      ]),
    [navigation, state],
  );
  return useSyncExternalStore(subscribe, state.get);
}
