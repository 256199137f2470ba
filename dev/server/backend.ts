import { createLogger } from '@askyonder/server/logger';
import { createSmtpMailer } from '@askyonder/server/mailer';
import { startServer, type ServerOptions } from '@askyonder/server/server';
import { readSettings } from '@askyonder/server/settings';
import { devEnvironment, type Storage } from './environment';
import type { SmsInbox } from './smsInbox';

export type ServerParts = Partial<Omit<ServerOptions, 'settings' | 'mailer'>>;

interface BackendOptions {
  storage: Storage;
  inbox: SmsInbox;
  publicUrl: string;
  parts?: ServerParts;
}

/** The real server on a free loopback port, texting the local inbox and using the local tiles. */
export function startBackend({ storage, inbox, publicUrl, parts }: BackendOptions) {
  const settings = readSettings({ ...devEnvironment(storage, publicUrl), SMTP_URL: inbox.url });
  const config = {
    ...settings.config,
    tile_url: `${publicUrl}/dev/tiles/{z}/{x}/{y}.mvt`,
    attribution: [{ text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' }],
    mapbox_logo: false,
  };
  return startServer({
    settings: { ...settings, config },
    mailer: createSmtpMailer(settings),
    logger: createLogger('warn', process.stderr),
    clock: Date,
    ...parts,
  });
}
