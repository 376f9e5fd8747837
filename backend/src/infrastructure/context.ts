import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Database } from './database/connection';
import type { EventBus } from './event-bus';
import type { JobQueue } from './job-queue';
import type { Mailer } from './mail';
import type { Scheduler } from './scheduler';
import type { RateLimiter, Services } from './services';
import type { Settings } from './settings';

/** Everything that a use case may touch. */
export interface Context extends Services {
  settings: Settings;
  log: FastifyBaseLogger;
  db: Database;
  /** For prepared statements on the hottest paths, which Kysely doesn't offer. */
  pool: pg.Pool;
  mail: Mailer;
  rateLimiter: RateLimiter;
  events: EventBus;
  jobs: JobQueue;
  scheduler: Scheduler;
}
