import type { Topic } from '@tuleruta/contract/socket';
import { sql } from 'kysely';
import type { Context } from './context';
import type { Database } from './database/connection';
import type { BusEvent } from './event-bus';

/** One transaction, passed between modules so that a change and its side effects are atomic. */
export interface UnitOfWork {
  db: Database;
  now: Date;
  /** Publishes `event` to every server process after the commit. */
  publish(event: BusEvent): void;
  /** After the commit, makes the connected clients of `userIds` refetch `topics`. */
  invalidate(userIds: (string | null)[], ...topics: Topic[]): void;
}

type TransactionCallback<T> = (work: UnitOfWork) => Promise<T>;

/** Every transaction takes this lock first, so that `transactExclusively` can block them all. */
const SHARED_WRITE_LOCK = 'pg_advisory_xact_lock_shared(1, 1)';
const EXCLUSIVE_WRITE_LOCK = 'pg_advisory_xact_lock(1, 1)';

async function runWithLock<T>(
  lock: string,
  context: Context,
  callback: TransactionCallback<T>,
): Promise<T> {
  const events: BusEvent[] = [];
  const publish = (event: BusEvent): void => void events.push(event);
  const result = await context.db.transaction().execute(async (db) => {
    await sql.raw(`SELECT ${lock}`).execute(db);
    return callback({
      db,
      now: context.clock.now(),
      publish,
      invalidate: (userIds, ...topics) =>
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
export const transact = <T>(context: Context, callback: TransactionCallback<T>): Promise<T> =>
  runWithLock(SHARED_WRITE_LOCK, context, callback);

/** Repeats `processBatch`, one transaction each, until it returns a row count below `batchSize`. */
export async function transactInBatches(
  context: Context,
  batchSize: number,
  processBatch: TransactionCallback<number>,
): Promise<void> {
  let rowCount = batchSize;
  while (rowCount === batchSize) rowCount = await transact(context, processBatch);
}

/** Blocks all other transactions. For rare changes that fit no lock order, like account deletion. */
export const transactExclusively = <T>(
  context: Context,
  callback: TransactionCallback<T>,
): Promise<T> => runWithLock(EXCLUSIVE_WRITE_LOCK, context, callback);
