import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { withConnection } from './db/pool';
import { explainMigrationError } from './setupError';

// The same path from src/ and from dist/.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** Servers that start together take turns, and the later ones find nothing left to do. */
export const migrate = (databaseUrl: string, logger?: Logger) =>
  withConnection(databaseUrl, async dbClient => {
    const applied = await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => logger?.trace(message),
    }).catch((error: unknown) => {
      throw explainMigrationError(error);
    });
    for (const { name } of applied) logger?.info({ migration: name }, 'Applied a migration');
  });
