import { useSyncExternalStore } from 'react';

import type { Observable } from '@/domain/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** Renders again only when the result of `select` changes, so it must not create a new object. */
export function useSelector<Value, Selected>(
  observable: Observable<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(observable.subscribe, () => select(observable.get()));
}
