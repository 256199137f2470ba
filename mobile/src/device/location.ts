import { PRESENCE, SECOND } from '@askyonder/core';
import { Platform } from 'react-native';
import { startLocationService, stopLocationService } from './locationService';
import {
  latestReading,
  listen,
  READING_INTERVAL_MS,
  syncWatch,
  watchOffScreen,
} from './locationWatch';
import { allowsLocation, locationGate } from './permissions';
import type { LocationReading, LocationSource } from './types';

const FRESH_MS = 2 * READING_INTERVAL_MS;
const READ_TIMEOUT_MS = 15 * SECOND;

/** A watch opens with a cached or rough reading, so this waits for one that can prove presence. */
async function read() {
  const permission = await locationGate.checkPermission();
  if (!allowsLocation(permission)) throw new Error('Location is not allowed');

  return new Promise<LocationReading>((resolve, reject) => {
    let best: LocationReading | undefined;
    const timer = setTimeout(finish, READ_TIMEOUT_MS);
    const stopListening = listen(consider);
    consider(latestReading());

    function consider(reading: LocationReading | null) {
      if (!reading || Date.now() - reading.takenAt > FRESH_MS) return;
      if (!best || reading.accuracyM <= best.accuracyM) best = reading;
      if (permission === 'approximate' || best.accuracyM <= PRESENCE.maxAccuracyM) finish();
    }

    function finish() {
      clearTimeout(timer);
      stopListening();
      if (best) resolve(best);
      else reject(new Error('No location came in time'));
    }
  });
}

export const location: LocationSource = {
  read,
  checkPermission: locationGate.checkPermission,

  async requestPermission() {
    const permission = await locationGate.requestPermission();
    await syncWatch();
    return permission;
  },

  // iOS has no interval and may report every second.
  watch(onReading) {
    let passedOnAt = 0;
    return listen(reading => {
      if (Math.abs(reading.takenAt - passedOnAt) < READING_INTERVAL_MS / 2) return;
      passedOnAt = reading.takenAt;
      onReading(reading);
    });
  },

  // Neither phone needs the "always" permission for a watch that began on screen.
  async startBackground(notice) {
    if (!allowsLocation(await locationGate.checkPermission())) return false;
    if (Platform.OS === 'android' && !(await startLocationService(notice))) return false;
    await watchOffScreen(true);
    return true;
  },

  async stopBackground() {
    await watchOffScreen(false);
    await stopLocationService();
  },
};
