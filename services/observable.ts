export interface ReadonlyObservable<Value> {
  getValue(): Value;
  /** Calls `listener` after each change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface Observable<Value> extends ReadonlyObservable<Value> {
  setValue(value: Value): void;
}

/** A value for `useSyncExternalStore`. It keeps its identity while `isEqual` holds. */
export function createObservable<Value>(
  initialValue: Value,
  isEqual: (first: Value, second: Value) => boolean = Object.is
): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (isEqual(currentValue, value)) return;
      currentValue = value;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
