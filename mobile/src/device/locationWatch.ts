import { SECOND } from '@askyonder/core';
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { AppState } from 'react-native';
import { allowsLocation, locationGate } from './permissions';
import type { LocationPermission, LocationReading, Unsubscribe } from './types';

// The app shares one native watch, because on iOS a one-off request stops a running one. It has no
// distance filter, so that someone standing still keeps a fresh reading.
export const READING_INTERVAL_MS = 5 * SECOND;

const listeners = new Set<(reading: LocationReading) => void>();
let running: { id: number; permission: LocationPermission } | null = null;
let latest: LocationReading | null = null;
let offScreenToo = false;

function publish({ coords, timestamp, mocked }: GeolocationResponse & { mocked?: boolean }) {
  // iOS marks coordinates as invalid with a negative accuracy.
  if (coords.accuracy < 0) return;
  const reading = {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    takenAt: timestamp,
    mocked: mocked === true,
  };
  latest = reading;
  listeners.forEach(listener => listener(reading));
}

function configure() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    // Works indoors, unlike GPS alone. The library uses Android's own provider where it is absent.
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates: offScreenToo,
  });
}

function start(permission: LocationPermission) {
  configure();
  // A watch outlives a lost signal, and a reader has its own timeout.
  const ignoreError = () => undefined;
  const id = Geolocation.watchPosition(publish, ignoreError, {
    enableHighAccuracy: permission === 'granted',
    distanceFilter: 0,
    interval: READING_INTERVAL_MS,
    maximumAge: READING_INTERVAL_MS,
  });
  running = { id, permission };
}

function stop() {
  if (running) Geolocation.clearWatch(running.id);
  running = null;
  latest = null;
}

/** Runs the native watch exactly while it is wanted and allowed. */
export async function syncWatch() {
  const permission = await locationGate.checkPermission();
  const wanted = listeners.size > 0 && (offScreenToo || AppState.currentState !== 'background');
  if (!wanted || running?.permission !== permission) stop();
  if (wanted && !running && allowsLocation(permission)) start(permission);
}

export function watchOffScreen(allowed: boolean) {
  offScreenToo = allowed;
  configure();
  return syncWatch();
}

export const latestReading = () => latest;

export function listen(listener: (reading: LocationReading) => void): Unsubscribe {
  listeners.add(listener);
  void syncWatch();
  return () => {
    listeners.delete(listener);
    void syncWatch();
  };
}

AppState.addEventListener('change', state => {
  // A watch begun on Android with location switched off stays dead, so each return starts afresh.
  if (state === 'active') stop();
  void syncWatch();
});
