// Builds the server from its settings and the services that an entry point injects.

import type { FastifyInstance } from 'fastify';
import type { Context } from './infrastructure/context';
import { openDatabase, openPool } from './infrastructure/database/connection';
import { migrate } from './infrastructure/database/migrate';
import { EventBus } from './infrastructure/event-bus';
import { createApi } from './infrastructure/http/api';
import { createApp } from './infrastructure/http/app';
import { registerMonitoring } from './infrastructure/http/monitoring';
import { serveWebApp } from './infrastructure/http/web-app';
import { JobQueue } from './infrastructure/job-queue';
import { createGatewaySms, createSmtpMailer } from './infrastructure/mail';
import { deleteEndedRateWindows, createPostgresRateLimiter } from './infrastructure/rate-limiter';
import { Scheduler } from './infrastructure/scheduler';
import type { Services } from './infrastructure/services';
import type { Settings } from './infrastructure/settings';
import { MODULES } from './modules';
import { authenticate } from './modules/auth/session-service';

export interface Server {
  app: FastifyInstance;
  context: Context;
}

function createContext(settings: Settings, services: Services, log: Context['log']): Context {
  const pool = openPool(settings.DATABASE_URL);
  const mail = createSmtpMailer(settings);
  const gateway = settings.SMS_GATEWAY_ADDRESS;
  return {
    ...services,
    settings,
    log,
    pool,
    db: openDatabase(pool),
    mail,
    sms: services.sms ?? (gateway ? createGatewaySms(mail, gateway) : undefined),
    rateLimiter: services.rateLimiter ?? createPostgresRateLimiter(pool, services.clock),
    events: new EventBus(pool, log),
    jobs: new JobQueue(),
    scheduler: new Scheduler(),
  };
}

/** Migrates the database. Background work starts with `app.listen` and ends with `app.close`. */
export async function buildServer(
  settings: Settings,
  services: Services,
  webRoot?: string,
): Promise<Server> {
  await migrate(settings.DATABASE_URL);
  const app = await createApp(settings, services.clock);
  const context = createContext(settings, services, app.log);
  const { events, jobs, scheduler } = context;

  // Close hooks run in reverse order, so the modules' hooks run before the pool is closed.
  app.addHook('onClose', async () => {
    await Promise.all([scheduler.stop(), jobs.stop(), events.stop()]);
    await context.pool.end();
  });

  const api = createApi(app, context, authenticate);
  registerMonitoring(api, context);
  api.route('GET /api/features', () => ({
    sms: context.sms !== undefined,
    push: context.push !== undefined,
    billing: context.verifier !== undefined,
    supportEmail: settings.SUPPORT_EMAIL,
    publicUrl: settings.PUBLIC_URL,
  }));
  for (const register of MODULES) await register(api, context);
  await serveWebApp(app, webRoot);

  app.addHook('onReady', async () => {
    await events.start();
    jobs.start(context);
    scheduler.repeat(deleteEndedRateWindows);
    scheduler.start(context);
  });
  return { app, context };
}
