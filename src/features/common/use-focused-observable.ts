import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { combineUnsubscribes, type Observable } from '@/domain/observable';

/** A hidden screen catches up when it is shown again, so that a tap renders only the visible one. */
export function useFocusedObservable<Value>(observable: Observable<Value>): Value {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      let unsubscribe = navigation.isFocused() ? observable.subscribe(listener) : undefined;
      const resumeUpdates = (): void => {
        unsubscribe ??= observable.subscribe(listener);
        listener();
      };
      const pauseUpdates = (): void => {
        unsubscribe?.();
        unsubscribe = undefined;
      };
      return combineUnsubscribes([
        navigation.addListener('focus', resumeUpdates),
        navigation.addListener('blur', pauseUpdates),
        pauseUpdates,
      ]);
    },
    [navigation, observable],
  );
  return useSyncExternalStore(subscribe, observable.get);
}
