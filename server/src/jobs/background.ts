import { MINUTE } from '@askyonder/core';
import { startNotifier } from '../notifications/notifier';
import type { CreatePushGateway } from '../notifications/pushGateway';
import { createSocketGateway } from '../notifications/socketGateway';
import type { SocketServer } from '../realtime/sockets';
import { runDueJobs, type JobParts } from './periodic';
import { startWorker, type WorkerParts } from './worker';

interface Parts extends WorkerParts, JobParts {
  io: SocketServer;
  createPushGateway?: CreatePushGateway;
}

/** Starts all that a server does between requests, and gives the parts that routes need of it. */
export function startBackground({ createPushGateway = createSocketGateway, ...parts }: Parts) {
  const { io, pool, logger } = parts;
  const notifier = startNotifier(parts, createPushGateway({ io, pool }));
  const jobs = startWorker(parts, {
    name: 'periodic jobs',
    pollMs: MINUTE,
    async step(now) {
      logger.debug({ jobs: await runDueJobs(parts, now) }, 'Ran the jobs that were due');
      return false;
    },
  });

  return {
    parts: notifier.parts,
    close: () => Promise.all([notifier.close(), jobs.close()]),
  };
}
