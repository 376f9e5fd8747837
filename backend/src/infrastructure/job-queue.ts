// Work that must happen even if it fails at first, such as a push or an e-mail.

import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { Context } from './context';
import { openDatabase, openPool, type Database } from './database/connection';
import type { Sweep } from './scheduler';

/** Payloads hold ids only, so that the queue keeps nothing of a deleted account. */
export interface Job<Payload> {
  name: string;
  run(context: Context, payload: Payload): Promise<void>;
}

const CONCURRENCY = 4;
// With the worker's exponential backoff, the last try comes after about a day.
const MAX_ATTEMPTS = 14;
const RESTART_MS = 500;

/** Given a transaction, the jobs exist only if it commits. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    max_attempts: MAX_ATTEMPTS,
  }));
  await sql`
    SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`.execute(db);
}

export async function countQueuedJobs(db: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    SELECT count(*)::int FROM graphile_worker.jobs`.execute(db);
  return rows[0]?.count ?? 0;
}

// The worker would leave a killed process's jobs locked for four hours; none of ours takes a minute.
const releaseAbandonedJobs: Sweep = {
  name: 'release abandoned jobs',
  everySeconds: 15,
  async run({ db }) {
    await sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
      FROM graphile_worker.jobs
      WHERE locked_at < now() - interval '1 minute'
      HAVING count(*) > 0`.execute(db);
  },
};

const dropFailedJobs: Sweep = {
  name: 'drop failed jobs',
  everySeconds: 3600,
  async run({ db }) {
    await sql`
      SELECT count(*) FROM graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL
      ))`.execute(db);
  },
};

export class JobQueue {
  private readonly jobs: Job<unknown>[] = [];
  private requestStop = (): void => undefined;
  private working?: Promise<void>;
  private lastWorkerPoolId?: string;

  handle<Payload>(job: Job<Payload>): void {
    this.jobs.push(job);
  }

  start(context: Context): void {
    context.scheduler.repeat(releaseAbandonedJobs, dropFailedJobs);
    this.working = this.keepWorking(context);
  }

  /** Waits for the jobs in hand. */
  async stop(): Promise<void> {
    this.requestStop();
    await this.working;
  }

  // The worker shuts down during a database outage, so this loop restarts it.
  private async keepWorking(context: Context): Promise<void> {
    const stopRequested = new Promise<'stop'>((resolve) => {
      this.requestStop = () => resolve('stop');
    });
    // The extra connection is held by the worker's LISTEN.
    const pgPool = openPool(context.settings.DATABASE_URL, { max: CONCURRENCY + 1 });
    // Jobs query through this pool too, so that they do not queue behind a burst of requests.
    const jobContext = { ...context, pool: pgPool, db: openDatabase(pgPool) };
    do {
      try {
        await this.releaseInterruptedJobs(jobContext);
        const runner = await this.startRunner(jobContext);
        // Not `runner.promise`, which never settles if two results could not be recorded.
        const shutdownStarted = once(runner.events, 'pool:gracefulShutdown');
        if ((await Promise.race([shutdownStarted, stopRequested])) === 'stop') await runner.stop();
      } catch (err) {
        context.log.warn({ err }, 'job worker stopped');
      }
    } while ((await Promise.race([stopRequested, sleep(RESTART_MS)])) !== 'stop');
    await pgPool.end();
  }

  private async releaseInterruptedJobs({ db }: Context): Promise<void> {
    if (!this.lastWorkerPoolId) return;
    await sql`SELECT graphile_worker.force_unlock_workers(${[this.lastWorkerPoolId]})`.execute(db);
  }

  private startRunner(context: Context): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (this.lastWorkerPoolId = workerPool.id));
    // A restart recovers from an outage sooner than the worker's own backoff, which reaches a minute.
    // Only on this error: an earlier shutdown can release the LISTEN connection twice, which throws.
    events.once('pool:listen:error', ({ workerPool }) => void workerPool.gracefulShutdown());
    // Otherwise a poll that fails during shutdown is printed to stderr, past the logger.
    events.once('pool:gracefulShutdown', () => {
      events.on('worker:getJob:error', ({ worker }) => void worker.release(true));
    });
    const toTask =
      (job: Job<unknown>): Task =>
      (payload) =>
        job.run(context, payload).catch((err: unknown) => {
          context.log.warn({ err, job: job.name }, 'job failed');
          // The queue stores the error's text, which could name a person.
          throw new Error(`${job.name} failed`);
        });
    return run({
      pgPool: context.pool,
      events,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      // Without batching, the worker does not await the query that records a job's result, so a
      // database outage at that moment is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      parsedCronItems: [],
      logger: new Logger(() => (_level, message) => context.log.trace(message)),
      taskList: Object.fromEntries(this.jobs.map((job) => [job.name, toTask(job)])),
    });
  }
}
