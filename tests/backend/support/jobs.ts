import { enqueue } from '@tuleruta/backend/infrastructure/job-queue';
import { sendPushes } from '@tuleruta/backend/modules/notices/push-service';
import type { World } from './world';

/** Runs the failed jobs again without their backoff. */
export async function retryFailedJobs(world: World) {
  // A job that is running cannot be rescheduled, and may be about to fail again.
  await world.runDueWork();
  await world.context.pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())',
  );
  // Rescheduling wakes no worker, but adding an empty job does.
  await enqueue(world.db, sendPushes, [{ pushes: [] }]);
  await world.runDueWork();
}
