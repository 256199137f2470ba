import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { createPool } from './pool';

/**
 * One connection that keeps statements in order, yet sends each without waiting for the one before.
 * Waiting would allow one for each turn of the event loop, which a busy server outruns.
 */
export function createPipeline(databaseUrl: string, logger: Logger) {
  const pool = createPool(databaseUrl, logger, { max: 1, pipeline: true });
  let shared: Promise<PoolClient> | undefined;
  let unanswered = 0;

  async function query(text: string, values?: unknown[]) {
    let client: PoolClient | undefined;
    unanswered++;
    try {
      client = await (shared ??= pool.connect());
      return await client.query(text, values);
    } finally {
      // The pool takes the connection back between bursts, and replaces it if it has broken.
      if (--unanswered === 0) {
        shared = undefined;
        client?.release();
      }
    }
  }

  return { query: query as Pool['query'], end: () => pool.end() };
}
