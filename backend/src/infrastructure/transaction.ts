import type { Topic } from '@tuleruta/contract/socket';
import { sql } from 'kysely';
import type { Context } from './context';
import type { Database } from './database/connection';
import type { BusEvent } from './event-bus';

/** One transaction. Modules pass it down, so that a cause and its effects commit together. */
export interface Work {
  db: Database;
  now: Date;
  /** Goes to every server process once the transaction has committed. */
  publish(event: BusEvent): void;
  /** Has these people's open apps fetch these kinds of data again. */
  changed(userIds: (string | null)[], ...topics: Topic[]): void;
}

type Steps<T> = (work: Work) => Promise<T>;

/** Every write takes this first, so that `transactAlone` can keep them all out. */
const SHARE_WRITE_LOCK = 'pg_advisory_xact_lock_shared(1, 1)';
const OWN_WRITE_LOCK = 'pg_advisory_xact_lock(1, 1)';

async function runUnder<T>(lock: string, context: Context, steps: Steps<T>): Promise<T> {
  const events: BusEvent[] = [];
  const publish = (event: BusEvent): void => void events.push(event);
  const result = await context.db.transaction().execute(async (db) => {
    await sql.raw(`SELECT ${lock}`).execute(db);
    return steps({
      db,
      now: context.clock.now(),
      publish,
      changed: (userIds, ...topics) =>
        publish({ to: userIds.filter((id) => id !== null), frame: { type: 'changed', topics } }),
    });
  });
  await context.events.publish(events);
  return result;
}

/**
 * To stay free of deadlocks, lock in one order: users by id, routes by id, then requests; and use
 * FOR NO KEY UPDATE, which lets foreign keys through. Never wait on the network in here.
 */
export const transact = <T>(context: Context, steps: Steps<T>): Promise<T> =>
  runUnder(SHARE_WRITE_LOCK, context, steps);

/** Repeats `processBatch`, one transaction each, until it returns a row count below `batchSize`. */
export async function transactInBatches(
  context: Context,
  batchSize: number,
  processBatch: Steps<number>,
): Promise<void> {
  let rowCount = batchSize;
  while (rowCount === batchSize) rowCount = await transact(context, processBatch);
}

/** Holds off every other write: for rare changes that no lock order suits, as deleting an account. */
export const transactAlone = <T>(context: Context, steps: Steps<T>): Promise<T> =>
  runUnder(OWN_WRITE_LOCK, context, steps);
