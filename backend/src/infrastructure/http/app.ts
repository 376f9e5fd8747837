// Creates the Fastify instance with the plugins and hooks that all modules share.

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Clock } from '../services';
import type { Settings } from '../settings';
import { sendErrorResponse } from './errors';
import { MAX_BODY_BYTES, registerBodyParsers } from './json-body';
import { closeConnectionsOnShutdown } from './shutdown';

// Long enough to upload a photo on a weak signal.
const REQUEST_TIMEOUT_MS = 120_000;
// A smaller response fits in one packet uncompressed.
const COMPRESSION_THRESHOLD_BYTES = 1400;

export async function createApp(settings: Settings, clock: Clock): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: sendErrorResponse,
    return503OnClosing: false,
    // Fastify's request log contains the URL and IP address; a database error's detail, a row.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
      },
    },
  });

  app.setValidatorCompiler(validatorCompiler);
  // The type checker and the tests validate responses, so the serializer does not.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendErrorResponse);
  registerBodyParsers(app);
  closeConnectionsOnShutdown(app);

  // The app derives dates from this header, because a phone's clock may be wrong.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-server-time', clock.now().toISOString());
    done();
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
    threshold: COMPRESSION_THRESHOLD_BYTES,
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
