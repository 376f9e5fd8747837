// The HTTP server before any module has added to it.

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Clock } from '../services';
import type { Settings } from '../settings';
import { answerFailure } from './errors';
import { MAX_BODY_BYTES, readJsonBodies } from './json-body';

// Long enough to upload a photo on a weak signal.
const REQUEST_TIMEOUT_MS = 120_000;
// Anything smaller fits in one packet as it is.
const COMPRESS_FROM_BYTES = 1400;

export async function createApp(settings: Settings, clock: Clock): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: answerFailure,
    return503OnClosing: false,
    // Fastify's own lines hold the URL and the IP address, and a database error can quote a row.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
      },
    },
  });

  app.setValidatorCompiler(validatorCompiler);
  // The type checker and the tests hold answers to their schemas, so they aren't checked again.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(answerFailure);
  readJsonBodies(app);

  // Cheap phones often have the wrong time.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-server-time', clock.now().toISOString());
    done();
  });

  // A connection that is busy when shutdown starts would otherwise stay open after its response.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  const isSecure = settings.PUBLIC_URL.startsWith('https:');
  await app.register(helmet, {
    hsts: isSecure,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'TuleRuta', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
