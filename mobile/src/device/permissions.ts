import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationPermission, Permission, PermissionGate } from './types';

const STATES: Record<PermissionStatus, Permission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undecided',
  blocked: 'denied',
  unavailable: 'denied',
};

type Question = () => Promise<PermissionStatus>;

/** Android reveals "don't ask again" only in reply to a request, so that reply is remembered. */
function gate(name: string, look: Question, ask: Question): PermissionGate {
  const refusedKey = `permission-refused:${name}`;
  return {
    async checkPermission() {
      const state = STATES[await look()];
      if (!(await AsyncStorage.getItem(refusedKey))) return state;
      if (state !== 'granted') return 'denied';
      await AsyncStorage.removeItem(refusedKey);
      return state;
    },
    async requestPermission() {
      const state = STATES[await ask()];
      await (state === 'denied' && Platform.OS === 'android'
        ? AsyncStorage.setItem(refusedKey, 'yes')
        : AsyncStorage.removeItem(refusedKey));
      return state;
    },
  };
}

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const cameraGate = gate(
  'camera',
  () => check(CAMERA),
  () => request(CAMERA),
);

export const notificationGate = gate(
  'notifications',
  async () => (await checkNotifications()).status,
  async () => (await requestNotifications(['alert', 'sound'])).status,
);

const iosLocation = {
  look: () => check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
  isPrecise: async () => (await checkLocationAccuracy()) === 'full',
  // Asked a second time, it offers to go from approximate to precise.
  async ask(): Promise<PermissionStatus> {
    if ((await iosLocation.look()) !== 'granted') {
      return request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    }
    await requestLocationAccuracy({ purposeKey: 'LiveAnswer' });
    return 'granted';
  },
};

const androidLocation = {
  look: () => check(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION),
  isPrecise: async () => (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted',
  // Android 12 ignores a request for precise location alone.
  async ask() {
    const coarse = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
    return (await requestMultiple([coarse, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]))[coarse];
  },
};

const { look, ask, isPrecise } = Platform.OS === 'ios' ? iosLocation : androidLocation;
const anyLocationGate = gate('location', look, ask);

const withPrecision = async (state: Permission) =>
  state === 'granted' && !(await isPrecise()) ? 'approximate' : state;

export const locationGate: PermissionGate<LocationPermission> = {
  checkPermission: () => anyLocationGate.checkPermission().then(withPrecision),
  requestPermission: () => anyLocationGate.requestPermission().then(withPrecision),
};

export const allowsLocation = (state: LocationPermission) =>
  state === 'granted' || state === 'approximate';
