import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_DEPTH = 8;

const exceedsDepth = (value: unknown, maxDepth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1)));

/** Reads a missing or empty body as `{}`, since many calls have only optional fields. */
export function registerBodyParsers(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parse(request, body || '{}', done),
  );
  // Some clients, such as axios in Node, label even an empty body as a form.
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body ? new Refusal('INVALID_INPUT') : null),
  );
  app.removeContentTypeParser('text/plain');
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done(exceedsDepth(request.body, MAX_DEPTH) ? new Refusal('INVALID_INPUT') : undefined);
  });
}
