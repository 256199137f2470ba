// Run as a child process: the real server, with a gateway that reports a send and never makes it.
import { createLogger } from '../../src/logger';
import { createSmtpMailer } from '../../src/mailer';
import { createSocketGateway } from '../../src/notifications/socketGateway';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';

const settings = readSettings(process.env);
const { url } = await startServer({
  settings,
  mailer: createSmtpMailer(settings),
  logger: createLogger('silent'),
  clock: { now: () => Number(process.argv[2]) },
  createPushGateway: parts => ({
    ...createSocketGateway(parts),
    send: (_, payload) => new Promise(() => process.send?.(payload)),
  }),
});
process.send?.(url);
