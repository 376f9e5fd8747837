// Health, metrics and the request log. Requests are logged by route pattern, never by URL.

import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context';
import { hashToken } from '../hashing';
import { countQueuedJobs } from '../job-queue';
import { refuse } from '../refusal';
import { getBearerToken, type Api } from './api';

function serveMetrics({ app }: Api, { db, pool }: Context, token: string): Histogram {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: 'tuleruta_database_waiting',
    help: 'Queries waiting for a connection',
    registers,
    collect() {
      this.set(pool.waitingCount);
    },
  });
  new Gauge({
    name: 'tuleruta_jobs_queued',
    help: 'Pushes, e-mails and other jobs not yet done',
    registers,
    async collect() {
      // The other metrics matter most while the database is down.
      this.set(await countQueuedJobs(db).catch(() => NaN));
    },
  });
  app.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (hashToken(getBearerToken(request) ?? '') !== hashToken(token)) refuse('NOT_FOUND');
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  return new Histogram({
    name: 'tuleruta_http_seconds',
    help: 'HTTP response time',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
}

export function registerMonitoring(api: Api, context: Context): void {
  const token = context.settings.METRICS_TOKEN;
  const durations = token ? serveMetrics(api, context, token) : undefined;

  api.app.addHook('onResponse', (request, reply, done) => {
    const call = {
      method: request.method,
      route: request.routeOptions.url ?? 'other',
      status: reply.statusCode,
    };
    durations?.observe(call, reply.elapsedTime / 1000);
    request.log.info({ ...call, ms: Math.round(reply.elapsedTime) }, 'request completed');
    done();
  });

  api.route('GET /api/health', async () => {
    await context.pool.query('SELECT 1');
    return { status: 'ok' as const };
  });
}
