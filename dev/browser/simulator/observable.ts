import { useSyncExternalStore } from 'react';

export function observable<Value>(value: Value) {
  const listeners = new Set<(value: Value, previous: Value) => void>();
  return {
    get: () => value,
    set(next: Value) {
      const previous = value;
      value = next;
      [...listeners].forEach(listener => listener(next, previous));
    },
    subscribe(listener: (value: Value, previous: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

type Readable<Value> = Omit<ReturnType<typeof observable<Value>>, 'set'>;

export const useObserved = <Value>({ subscribe, get }: Readable<Value>) =>
  useSyncExternalStore(subscribe, get);
