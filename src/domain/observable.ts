export type Unsubscribe = () => void;

/** An immutable value that changes over time, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  readonly get: () => Value;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  readonly set: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Computes lazily, once per source value, and notifies only when the result's identity changes. */
export function deriveObservable<Source, Value>(
  source: Observable<Source>,
  computeValue: (sourceValue: Source) => Value,
): Observable<Value> {
  let cache: { sourceValue: Source; value: Value } | undefined;
  const get = (): Value => {
    const sourceValue = source.get();
    if (!cache || cache.sourceValue !== sourceValue) {
      cache = { sourceValue, value: computeValue(sourceValue) };
    }
    return cache.value;
  };
  return {
    get,
    subscribe(listener) {
      let notifiedValue = get();
      return source.subscribe(() => {
        if (get() === notifiedValue) return;
        notifiedValue = get();
        listener();
      });
    },
  };
}

/** Observes several sources as one tuple, whose identity changes when any of them does. */
export function combineObservables<Values extends readonly unknown[]>(
  ...sources: { [Index in keyof Values]: Observable<Values[Index]> }
): Observable<Values> {
  let cachedValues: readonly unknown[] | undefined;
  return {
    get() {
      const values = sources.map((source) => source.get());
      if (!cachedValues?.every((value, index) => value === values[index])) cachedValues = values;
      return cachedValues as Values;
    },
    subscribe: (listener) =>
      combineUnsubscribes(sources.map((source) => source.subscribe(listener))),
  };
}

export function combineUnsubscribes(
  unsubscribes: readonly (Unsubscribe | undefined)[],
): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe?.());
}
