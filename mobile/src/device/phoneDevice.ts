import AsyncStorage from '@react-native-async-storage/async-storage';
import { backgroundTask } from './backgroundTask';
import { files } from './files';
import { images } from './images';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { cameraGate } from './permissions';
import { PhoneCamera } from './PhoneCamera';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { PhoneMap } from './PhoneMap';
import { secrets } from './secrets';
import { system } from './system';
import type { Device } from './types';

export const createPhoneDevice = (serverUrl: string): Device => ({
  serverUrl: serverUrl.replace(/\/+$/, ''),
  MapView: PhoneMap,
  CameraView: PhoneCamera,
  DateTimePicker: PhoneDateTimePicker,
  camera: cameraGate,
  storage: AsyncStorage,
  secrets,
  location,
  notifications,
  links,
  images,
  files,
  network,
  backgroundTask,
  system,
});
