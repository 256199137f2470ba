import { FIRST_CONDITIONS, storageName, type Conditions } from './conditions';
import { observable } from './observable';

/** The panel and the phone's frame each open one, and local storage keeps the two in step. */
export function openConditions(phone: number) {
  const key = storageName(phone, 'conditions');
  const load = (): Conditions => ({
    ...FIRST_CONDITIONS,
    ...(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<Conditions>),
  });
  const { get, set, subscribe } = observable(load());
  window.addEventListener('storage', event => {
    if (event.key === key) set(load());
  });

  return {
    get,
    subscribe,
    change(changes: Partial<Conditions>) {
      localStorage.setItem(key, JSON.stringify({ ...load(), ...changes }));
      set(load());
    },
    /** Calls back when one of these conditions changes. */
    watch(names: (keyof Conditions)[], onChange: (conditions: Conditions) => void) {
      const watched = (conditions: Conditions) =>
        JSON.stringify(names.map(name => conditions[name]));
      return subscribe((next, previous) => {
        if (watched(next) !== watched(previous)) onChange(next);
      });
    },
  };
}

export type ConditionStore = ReturnType<typeof openConditions>;
