import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '@askyonder/server/server';
import { createDatabase, dropDatabase, uniqueDatabaseName } from '../database';
import { createTestParts } from './testParts';

/** The whole server on a database of its own, behind the same controls as the in-memory one. */
export async function startPostgresServer() {
  const database = uniqueDatabaseName('app');
  const databaseUrl = await createDatabase(database);
  const photoDir = await mkdtemp(join(tmpdir(), 'askyonder-photos-'));
  const { parts, controls } = createTestParts({ databaseUrl, photoDir });
  let server = await startServer(parts);
  const port = Number(new URL(server.url).port);

  return {
    ...controls(server.url),
    sql: async (text: string, values?: unknown[]) => (await server.pool.query(text, values)).rows,
    async restart() {
      await server.close();
      server = await startServer({ ...parts, settings: { ...parts.settings, port } });
    },
    async close() {
      await server.close();
      await Promise.all([dropDatabase(database), rm(photoDir, { recursive: true, force: true })]);
    },
  };
}
