import { userInfo } from 'node:os';
import { cleanText, idSchema } from '@askyonder/core';
import { Emitter } from '@socket.io/postgres-emitter';
import { InvalidArgumentError, type Command } from 'commander';
import type { Pool } from 'pg';
import { logAction, type Action } from '../db/consoleActions';
import { createPool, inTransaction } from '../db/pool';
import type { Queryable } from '../db/statement';
import { createLogger } from '../logger';
import { migrate } from '../migrate';
import { createAnnouncer, type Announcer } from '../realtime/announcer';
import { environmentSchema, parseEnvironment } from '../settings';
import { print } from './terminal';

export interface ActionOptions {
  by?: string;
  reason?: string;
}

/** Adds the options of a command that is written to the action log. */
export const logged = (command: Command) =>
  command
    .option('--reason <text>', 'why, for the action log')
    .option('--by <name>', 'who is acting (default: your login name)');

export function parseId(text: string) {
  const id = idSchema.safeParse(text.trim()).data;
  if (!id) throw new InvalidArgumentError('An id is a UUID, as the lists print it.');
  return id;
}

type Work<Result> = (db: Queryable, announcer: Announcer) => Promise<Result>;

/** Events are sent in the transaction, so apps hear of a change exactly when it is committed. */
async function withAnnouncer<Result>(db: Queryable, work: Work<Result>) {
  // The emitter does not wait for its queries, so they are collected and then run in turn.
  const queries: [text: string, values: unknown[]][] = [];
  const emitter = new Emitter({ query: (...query: [string, unknown[]]) => queries.push(query) });
  const result = await work(db, createAnnouncer(emitter));
  for (const query of queries) await db.query(...query);
  return result;
}

export function createContext(program: Command, env: NodeJS.ProcessEnv) {
  async function withDatabase<Result>(work: (pool: Pool) => Promise<Result>) {
    const { DATABASE_URL } = parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), env);
    await migrate(DATABASE_URL);
    // An import is one long transaction.
    const pool = createPool(DATABASE_URL, createLogger('silent'), {
      statement_timeout: 0,
      query_timeout: 0,
      idle_in_transaction_session_timeout: 0,
    });
    return work(pool).finally(() => pool.end());
  }

  return {
    env,
    withDatabase,

    /** Makes a change, logs it and tells open apps: all three or none. */
    act: <Details extends object>(
      action: Action,
      target_id: string | null,
      { by, reason = '' }: ActionOptions,
      work: Work<Details>,
    ) =>
      withDatabase(pool =>
        inTransaction(pool, async db => {
          const moderator = by || env.SUDO_USER || env.USER || userInfo().username;
          const details = await withAnnouncer(db, work);
          const entry = {
            moderator,
            action,
            target_id,
            reason: cleanText(reason) || null,
            details,
          };
          await logAction(db, entry);
          return details;
        }),
      ),

    /** Prints the result as JSON under `--json`, and else in words. */
    show(result: unknown, words: string) {
      print(program.opts().json ? JSON.stringify(result, null, 2) : words);
    },
  };
}

export type Context = ReturnType<typeof createContext>;
