import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import type { Observable } from '@/domain/observable';
import { runWhileFocused } from '@/ui/run-while-focused';

/** A hidden screen catches up when it is shown again, so that a tap renders only the visible one. */
export function useFocusedObservable<Value>(observable: Observable<Value>): Value {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) =>
      runWhileFocused(navigation, () => {
        listener();
        return observable.subscribe(listener);
      }),
    [navigation, observable],
  );
  return useSyncExternalStore(subscribe, observable.get);
}
