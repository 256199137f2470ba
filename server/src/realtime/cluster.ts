import { EventEmitter, once } from 'node:events';
import { SECOND } from '@askyonder/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import type { Logger } from 'pino';
import { createPipeline } from '../db/pipeline';
import { createPool, ping } from '../db/pool';
import { SetupError } from '../setupError';
import type { SocketServer } from './sockets';

interface Options {
  databaseUrl: string;
  logger: Logger;
  /** Called once the database is back, after events may have been lost. */
  onRecovered(): void;
}

/** Carries Socket.IO's events between servers, over PostgreSQL's LISTEN and NOTIFY. */
export function joinCluster(io: SocketServer, { databaseUrl, logger, onRecovered }: Options) {
  // The adapter takes one pool. Here it only listens on that pool's connection, whose state can
  // then be watched, and sends on another, which keeps events in order.
  const sending = createPipeline(databaseUrl, logger);
  const listening = createPool(databaseUrl, logger, { max: 1 });
  listening.query = sending.query;

  const progress = new EventEmitter();
  let held: PoolClient | undefined;
  let hearing = false;
  let missedEvents = false;

  listening.on('release', () => (held = undefined));
  listening.on('acquire', client => {
    held = client;
    client.once('drain', () => {
      hearing = true;
      progress.emit('hearing');
    });
    client.once('end', () => {
      hearing = false;
      missedEvents = true;
      // The adapter asks for a new connection without giving the dead one back.
      held?.release(true);
    });
  });

  io.adapter(
    createAdapter(listening, {
      errorHandler(err) {
        missedEvents = true;
        logger.warn({ err }, 'An event did not reach the other servers');
      },
    }),
  );

  async function recover() {
    if (!missedEvents || !hearing || !(await ping(sending).catch(() => false))) return;
    missedEvents = false;
    onRecovered();
  }
  const watch = setInterval(() => void recover(), SECOND / 2);

  return {
    async ready() {
      if (hearing) return;
      await once(progress, 'hearing', { signal: AbortSignal.timeout(20 * SECOND) }).catch(() => {
        throw new SetupError('PostgreSQL gave no connection for events. Check max_connections.');
      });
    },
    async leave() {
      clearInterval(watch);
      await io.sockets.adapter.close();
      // Waits behind the events still to be sent, which ending the pool would drop.
      await ping(sending).catch(() => false);
      held?.release(true);
      await Promise.all([sending.end(), listening.end()]);
    },
  };
}
