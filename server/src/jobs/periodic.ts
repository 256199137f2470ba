import type { Pool } from 'pg';
import { retireFromMap } from '../db/map';
import { inTransaction } from '../db/pool';
import { claimJob, deleteUnwantedPhotos, RETENTION } from '../db/retention';
import type { PhotoFiles } from '../photos/files';
import type { WorkerParts } from './worker';

export interface JobParts extends Omit<WorkerParts, 'clock'> {
  photoFiles: Pick<PhotoFiles, 'remove'>;
}

type Job = (pool: Pool, now: Date, parts: JobParts) => Promise<void>;

/** The rows go only once their files have, so a file that cannot be removed is not forgotten. */
const sweepPhotos: Job = async (pool, now, { photoFiles }) => {
  const sweepSome = () =>
    inTransaction(pool, async db => {
      const photos = await deleteUnwantedPhotos(db, { now });
      await Promise.all(photos.map(({ object_key }) => photoFiles.remove(object_key)));
      return photos.length;
    });
  while (await sweepSome());
};

const JOBS: Record<string, Job> = { ...RETENTION, photos: sweepPhotos, map: retireFromMap };

/** Runs each job that is due and that no other server has taken. Gives the names of those. */
export async function runDueJobs(parts: JobParts, now: Date) {
  const { pool, logger } = parts;
  const taken: string[] = [];
  for (const [name, job] of Object.entries(JOBS)) {
    if (!(await claimJob(pool, { name, now }))) continue;
    taken.push(name);
    await job(pool, now, parts).catch((err: unknown) =>
      logger.error({ err, job: name }, 'A periodic job failed, and will run again'),
    );
  }
  return taken;
}
