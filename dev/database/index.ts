import { randomBytes } from 'node:crypto';
import { withConnection } from '@askyonder/server/db/pool';
import { errorCode } from '@askyonder/server/errorCode';
import { SetupError } from '@askyonder/server/setupError';

const DEFAULT_DATABASE_URL = 'postgres://askyonder:askyonder@localhost:5432/postgres';
const CREATE_DEFAULT_ROLE = `sudo -u postgres psql -c "CREATE ROLE askyonder LOGIN SUPERUSER PASSWORD 'askyonder'"`;

/** Used only to create and drop other databases. Nothing is stored in the one it names. */
export const adminUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export const databaseUrlFor = (name: string) =>
  adminUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export const uniqueDatabaseName = (purpose: string) =>
  `askyonder_${purpose}_${randomBytes(6).toString('hex')}`;

function explain(error: unknown) {
  if (errorCode(error) === '42501') {
    return new SetupError(
      'The role in DATABASE_URL may not create databases. Use one that can create databases and extensions.',
    );
  }
  const roleIsMissing =
    adminUrl === DEFAULT_DATABASE_URL &&
    error instanceof SetupError &&
    error.message.includes('refused the login');
  return roleIsMissing ? new SetupError(`${error.message}\n  ${CREATE_DEFAULT_ROLE}`) : error;
}

/** Creates the database unless it exists, and gives its address. */
export async function createDatabase(name: string, { template = 'template0' } = {}) {
  await withConnection(adminUrl, async client => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount) return;
    const [database, source] = [name, template].map(client.escapeIdentifier);
    await client.query(`CREATE DATABASE ${database} TEMPLATE ${source} ENCODING 'UTF8'`);
  }).catch((error: unknown) => {
    throw explain(error);
  });
  return databaseUrlFor(name);
}

export async function dropDatabase(name: string) {
  await withConnection(adminUrl, client =>
    client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
