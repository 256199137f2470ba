import { HOME_CITY } from '../map/homeCity';

/** Where one development server keeps what people post. */
export interface Storage {
  databaseUrl: string;
  photoDir: string;
}

/** The server's settings. The secrets are fixed so that sign-ins outlive a restart. */
export const devEnvironment = ({ databaseUrl, photoDir }: Storage, publicUrl: string) => ({
  DATABASE_URL: databaseUrl,
  PHOTO_DIR: photoDir,
  PUBLIC_URL: publicUrl,
  JWT_SECRET: 'for-development-on-loopback-only-1',
  PHONE_HASH_SECRET: 'for-development-on-loopback-only-2',
  MAIL_FROM: 'codes@askyonder.test',
  SMS_GATEWAY_ADDRESS: '{digits}@sms.askyonder.test',
  MAPBOX_TOKEN: 'pk.unused',
  HOME_CITY: `${HOME_CITY.lon},${HOME_CITY.lat}`,
  HOST: '127.0.0.1',
  PORT: '0',
});
