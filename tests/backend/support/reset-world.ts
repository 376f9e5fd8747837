import { transactExclusively } from '@tuleruta/backend/infrastructure/transaction';
import { sql } from 'kysely';
import { waitForDueJobs } from '../../../dev/server/due-work';
import { START_TIME, type World } from './world';

const DELETE_STATEMENTS_QUERY = `
  SELECT format('deleted_%s AS (DELETE FROM %I.%I)', tablename, schemaname, tablename) AS statement
  FROM pg_tables WHERE schemaname IN ('public', 'dev') AND tablename NOT LIKE 'kysely%'`;

// Failed jobs would otherwise be retried during a later test.
const DELETE_JOBS_QUERY =
  'SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))';

async function deleteAllRows({ context }: World) {
  const { rows } = await context.pool.query(DELETE_STATEMENTS_QUERY);
  // Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant.
  const query = sql.raw(`WITH ${rows.map(({ statement }) => statement).join()} SELECT`);
  await transactExclusively(context, ({ db }) => query.execute(db));
}

/** Returns `world` to its initial state, in a fraction of the time that starting another takes. */
export async function resetWorld(world: World) {
  world.outbox.isDown = false;
  world.push.isDown = false;
  await world.runDueWork();
  await deleteAllRows(world);
  // A sweep's timer may have queued a job just before the deletion.
  await waitForDueJobs(world.context);
  await world.context.pool.query(DELETE_JOBS_QUERY);
  world.resetUserCount();
  world.outbox.items.length = 0;
  world.push.clearSent();
  world.context.verifier = world.store;
  world.clock.set(new Date(START_TIME));
}
