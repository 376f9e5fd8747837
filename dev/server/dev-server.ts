// The production server with stand-ins injected, and the /dev routes that control them.

import cors from '@fastify/cors';
import type { Context } from '@tuleruta/backend/infrastructure/context';
import type { Services } from '@tuleruta/backend/infrastructure/services';
import { readSettings } from '@tuleruta/backend/infrastructure/settings';
import { buildServer, type Server } from '@tuleruta/backend/server';
import type { FastifyPluginAsyncZod, ZodTypeProvider } from 'fastify-type-provider-zod';
import { addBasicRoutes } from './routes/basics';
import { addLoginRoutes } from './routes/logins';
import { addPushRoutes } from './routes/push';
import { addStoreRoutes } from './routes/store';
import { LocalPush } from './stand-ins/local-push';
import { LocalStore } from './stand-ins/local-store';
import { MovableClock } from './stand-ins/movable-clock';
import { Outbox } from './stand-ins/outbox';

interface StandIns {
  clock: MovableClock;
  outbox: Outbox;
  push: LocalPush;
  store: LocalStore;
}

export type DevRoutes = (
  app: Parameters<FastifyPluginAsyncZod>[0],
  context: Context,
  standIns: StandIns,
) => void;

export interface DevServerOptions {
  databaseUrl: string;
  environment?: Record<string, string | undefined>;
  /** Replaces stand-ins. One that is given as undefined is left out, as in production. */
  services?: Partial<Services>;
  /** A mail server to use instead of this server's own outbox. */
  smtpUrl?: string;
  /** An exported app to serve. */
  webRoot?: string;
  /** Where Expo serves the app instead. A link to a screen redirects to the first origin. */
  appOrigins?: string[];
}

export interface DevServer extends Server, StandIns {
  url: string;
  stop(): Promise<void>;
}

const DEV_SETTINGS = {
  PORT: '0',
  MAIL_FROM: 'TuleRuta <hello@tuleruta.example>',
  SUPPORT_EMAIL: 'support@tuleruta.example',
  PUBLIC_URL: 'http://localhost',
  SECRET_KEY: 'a-key-for-development-and-nothing-else',
  LOG_LEVEL: 'warn',
};

export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, environment = {}, appOrigins } = options;
  const clock = new MovableClock();
  const outbox = new Outbox();
  const push = new LocalPush();
  const store = new LocalStore(databaseUrl, clock);
  const standIns = { clock, outbox, push, store };
  await store.start();

  const settings = readSettings({
    ...DEV_SETTINGS,
    ...environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: options.smtpUrl ?? (await outbox.start()),
  });
  const services: Services = {
    clock,
    push,
    sms: outbox.sms,
    verifier: store,
    rateLimiter: { tryConsume: async () => true },
    ...options.services,
  };
  const { app, context } = await buildServer(settings, services, options.webRoot);

  if (appOrigins) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: appOrigins, methods, exposedHeaders: '*', maxAge: 600 });
    app.addHook('onRequest', async (request, reply) => {
      reply.header('cross-origin-resource-policy', 'cross-origin');
      const isScreenLink = request.is404 && request.headers.accept?.includes('text/html');
      if (isScreenLink) await reply.redirect(appOrigins[0] + request.url);
    });
  }
  await app.register(
    async (scope) => {
      for (const addRoutes of [addBasicRoutes, addLoginRoutes, addPushRoutes, addStoreRoutes]) {
        addRoutes(scope.withTypeProvider<ZodTypeProvider>(), context, standIns);
      }
    },
    { prefix: '/dev' },
  );

  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  // With PORT=0, the address is known only now.
  if (!environment.PUBLIC_URL) settings.PUBLIC_URL = url;

  async function stop(): Promise<void> {
    await app.close();
    await Promise.all([outbox.stop(), store.stop()]);
  }
  return { app, context, url, stop, ...standIns };
}
