import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { ANDROID_APPEARANCE } from './notifications';

const SERVICE_ID = 'background-location';

let started = false;
let endTask: (() => void) | undefined;

// Android keeps location and JavaScript timers going for as long as this task is pending.
notifee.registerForegroundService(() => new Promise(resolve => (endTask = resolve)));

/** Android's foreground service. False when refused, as it is while the app is off screen. */
export async function startLocationService(notice: { title: string; body: string }) {
  const channelId = await notifee.createChannel({
    id: SERVICE_ID,
    name: notice.title,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  try {
    await notifee.displayNotification({
      ...notice,
      id: SERVICE_ID,
      android: {
        ...ANDROID_APPEARANCE,
        channelId,
        ongoing: true,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      },
    });
  } catch {
    return false;
  }
  started = true;
  return true;
}

export async function stopLocationService() {
  if (!started) return;
  started = false;
  await notifee.stopForegroundService();
  endTask?.();
}
