import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '@tuleruta/backend/infrastructure/context';

const POLL_MS = 10;
const DUE_JOBS = `
  SELECT FROM graphile_worker.jobs
  WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts) LIMIT 1`;

export async function waitForDueJobs({ pool }: Context): Promise<void> {
  while ((await pool.query(DUE_JOBS)).rowCount) await sleep(POLL_MS);
}

/** Runs every sweep, and resolves once the job queue has no due or running job. */
export async function runDueWork(context: Context): Promise<void> {
  // Twice, because a job can leave something for a sweep.
  for (let round = 0; round < 2; round++) {
    await context.scheduler.wakeAll();
    await waitForDueJobs(context);
  }
}
