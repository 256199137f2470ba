import type { Unsubscribe } from '../device/types';
import type { AppStore, RootState, Service } from './types';

/** Like `useEffect`, outside React: runs now and on each change, cleaning up after the last run. */
export function observe<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let seen: { value: Value } | undefined;
  let cleanUp: Unsubscribe | void;
  let isBusy = false;
  let isStopped = false;

  function check() {
    // Effects dispatch, which calls this again before they have returned their clean-up.
    if (isBusy) return;
    isBusy = true;
    try {
      while (!isStopped && (!seen || seen.value !== select(store.getState()))) {
        cleanUp?.();
        seen = { value: select(store.getState()) };
        cleanUp = effect(seen.value);
        if (isStopped) cleanUp?.();
      }
    } finally {
      isBusy = false;
    }
  }

  const unsubscribe = store.subscribe(check);
  check();
  return () => {
    isStopped = true;
    unsubscribe();
    if (!isBusy) cleanUp?.();
  };
}

export const together =
  (...services: Service[]): Service =>
  (store, extra) => {
    const stops = services.map(start => start(store, extra));
    return () => stops.forEach(stop => stop());
  };

/** Runs the services while the selected value is truthy, and afresh whenever it changes. */
export const runWhile =
  (select: (state: RootState) => unknown, ...services: Service[]): Service =>
  (store, extra) =>
    observe(store, select, value => (value ? together(...services)(store, extra) : undefined));
