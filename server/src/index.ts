import { createLogger } from './logger';
import { createSmtpMailer } from './mailer';
import { startServer } from './server';
import { readSettings } from './settings';
import { SetupError } from './setupError';

try {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const mailer = createSmtpMailer(settings);
  const server = await startServer({ settings, logger, mailer, clock: Date });
  logger.info({ url: server.url }, 'Listening');

  // The listeners stay, because under npm one signal can arrive twice.
  await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('Finishing the requests under way');
  await server.close();
  process.exit(0);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
