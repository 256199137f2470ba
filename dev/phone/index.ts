import 'intl-pluralrules';
import { createPhoneDevice } from '@askyonder/mobile/src/device/phoneDevice';
import type { LocationReading, LocationSource } from '@askyonder/mobile/src/device/types';
import { registerApp } from '@askyonder/mobile/src/registerApp';
import { DEV_PORT } from '../server/address';

const phone = createPhoneDevice(
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://localhost:${DEV_PORT}`,
);

// A simulator marks its positions as mocked, and live answers refuse those.
const asReal = (reading: LocationReading) => ({ ...reading, mocked: false });

const location: LocationSource = {
  ...phone.location,
  read: () => phone.location.read().then(asReal),
  watch: onReading => phone.location.watch(reading => onReading(asReal(reading))),
};

registerApp({ ...phone, location });
