import { SECOND } from '@askyonder/core';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../clock';

export interface WorkerParts {
  pool: Pool;
  clock: Clock;
  logger: Logger;
}

interface Work {
  name: string;
  /** How often to look for work that nobody announced: a retry, or what a dead server left. */
  pollMs?: number;
  /** Does one batch, and says whether another is waiting. */
  step(now: Date): Promise<boolean>;
}

/** On a busy server, this much patience turns many small batches into one. */
const GATHER_MS = 20;

/** Runs one step at a time: at the start, soon after each `wake`, and on every poll. */
export function startWorker({ clock, logger }: WorkerParts, work: Work) {
  let running: Promise<void> | undefined;
  let scheduled: NodeJS.Timeout | undefined;
  let wanted = false;
  let closed = false;

  async function run() {
    scheduled = undefined;
    wanted = false;
    try {
      while ((await work.step(new Date(clock.now()))) && !closed);
    } catch (err) {
      logger.error({ err, worker: work.name }, 'Background work failed, and will be tried again');
    }
    running = undefined;
    if (wanted) wake();
  }

  function wake() {
    wanted = true;
    if (!running && !closed) scheduled ??= setTimeout(() => (running = run()), GATHER_MS);
  }

  const poll = setInterval(wake, work.pollMs ?? SECOND);
  wake();

  return {
    wake,
    async close() {
      closed = true;
      clearInterval(poll);
      clearTimeout(scheduled);
      await running;
    },
  };
}
