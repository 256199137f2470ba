import { runConsole } from '@askyonder/server/console/program';
import { migrate } from '@askyonder/server/migrate';
import { DEV_PORT } from './address';
import { openDevStorage } from './devStorage';
import { devEnvironment } from './environment';
import { runCommand } from './runCommand';
import { printText, startSmsInbox } from './smsInbox';

const empty = process.argv[2] === '--empty';

await runCommand(async () => {
  const storage = await openDevStorage(empty ? 'empty' : 'demo');
  await migrate(storage.databaseUrl);
  const inbox = await startSmsInbox({ onText: printText });
  process.exitCode = await runConsole(process.argv.slice(empty ? 3 : 2), {
    ...process.env,
    ...devEnvironment(storage, `http://localhost:${DEV_PORT}`),
    SMTP_URL: inbox.url,
  });
  await inbox.close();
});
