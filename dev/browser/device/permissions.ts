import type { PermissionGate } from '@askyonder/mobile/src/device/types';
import type { Conditions } from '../simulator/conditions';
import { conditions } from '../simulator/thisPhone';
import { ask } from '../system/prompts';

const QUESTIONS = {
  location: 'Allow AskYonder to use your location?',
  camera: 'Allow AskYonder to use the camera?',
  notifications: 'Allow AskYonder to send you notifications?',
};

export const permissionGate = <Name extends keyof typeof QUESTIONS>(
  name: Name,
): PermissionGate<Conditions[Name]> => ({
  checkPermission: async () => conditions.get()[name],
  async requestPermission() {
    if (conditions.get()[name] === 'undecided') {
      const allowed = await ask({
        title: QUESTIONS[name],
        confirmLabel: 'Allow',
        cancelLabel: "Don't allow",
      });
      conditions.change({ [name]: allowed ? 'granted' : 'denied' });
    }
    return conditions.get()[name];
  },
});

// On a phone, a permission changes in the system settings, and the app then comes to the front again.
conditions.watch(['location', 'camera', 'notifications'], () =>
  document.dispatchEvent(new Event('visibilitychange')),
);
