export type Observable<Value> = {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
};

export type WritableObservable<Value> = Observable<Value> & {
  /** Notifies the listeners unless `value` is identical to the current value. */
  set: (value: Value) => void;
};

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    get: () => currentValue,
    set(value) {
      if (value !== currentValue) {
        currentValue = value;
        for (const listener of [...listeners]) {
          listener();
        }
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Keeps the current object when `value` has the same JSON, so that subscribers do no work. */
export function setIfChanged<Value>(observable: WritableObservable<Value>, value: Value): void {
  if (JSON.stringify(value) !== JSON.stringify(observable.get())) {
    observable.set(value);
  }
}
