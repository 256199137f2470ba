import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocationService } from './location';
import { ANDROID_APPEARANCE } from './notifications';

const SERVICE_ID = 'background-location';

let started = false;
let endTask: (() => void) | undefined;

// Android keeps location and JavaScript timers going for as long as this task is pending.
notifee.registerForegroundService(() => new Promise(resolve => (endTask = resolve)));

async function start(notice: { title: string; body: string }) {
  if (Platform.OS !== 'android') return true;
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
    // Android refuses to start one while the app is off screen.
    return false;
  }
  started = true;
  return true;
}

async function stop() {
  if (!started) return;
  started = false;
  await notifee.stopForegroundService();
  endTask?.();
}

export const locationService: LocationService = { start, stop };
