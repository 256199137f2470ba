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
import { rememberRefusal } from './rememberRefusal';
import type { LocationPermission, Permission, PermissionGate } from './types';

const STATES: Record<PermissionStatus, Permission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undecided',
  blocked: 'denied',
  unavailable: 'denied',
};

type Question = () => Promise<PermissionStatus>;

function gate(name: string, look: Question, ask: Question): PermissionGate {
  const system = {
    checkPermission: async () => STATES[await look()],
    requestPermission: async () => STATES[await ask()],
  };
  return Platform.OS === 'android' ? rememberRefusal(system, AsyncStorage, name) : system;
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
