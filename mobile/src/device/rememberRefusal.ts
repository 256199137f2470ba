import type { KeyValueStore, PermissionGate } from './types';

/** Android reveals "don't ask again" only in reply to a request, so that reply is remembered. */
export function rememberRefusal(
  gate: PermissionGate,
  storage: KeyValueStore,
  name: string,
): PermissionGate {
  const key = `permission-refused:${name}`;
  return {
    async checkPermission() {
      const state = await gate.checkPermission();
      if (!(await storage.getItem(key))) return state;
      if (state !== 'granted') return 'denied';
      await storage.removeItem(key);
      return state;
    },

    async requestPermission() {
      const state = await gate.requestPermission();
      await (state === 'denied' ? storage.setItem(key, 'yes') : storage.removeItem(key));
      return state;
    },
  };
}
