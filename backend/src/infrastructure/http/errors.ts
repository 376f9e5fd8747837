import { toFieldProblem, ERROR_STATUS, type ErrorBody } from '@tuleruta/contract/errors';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isOutage } from '../database/connection';
import { Refusal } from '../refusal';

/** Maps any error to a response body, and logs those that are server errors. */
export function toErrorBody(error: unknown, log: FastifyBaseLogger): ErrorBody {
  if (error instanceof Refusal) return { code: error.code, fields: error.fields };
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map(({ instancePath, message }) => [
      instancePath.slice(1).replace(/\/\d+/g, '').replaceAll('/', '.'),
      toFieldProblem(message),
    ]);
    return { code: 'INVALID_INPUT', fields: Object.fromEntries(problems.reverse()) };
  }
  const failure: Error & { statusCode?: number } =
    error instanceof Error ? error : new Error(String(error));
  const { statusCode = 500 } = failure;
  if (statusCode === 413) return { code: 'TOO_LARGE' };
  if (statusCode === 404) return { code: 'NOT_FOUND' };
  if (statusCode < 500) return { code: 'INVALID_INPUT' };
  log.error({ err: failure }, 'request failed');
  return { code: isOutage(failure) ? 'UNAVAILABLE' : 'INTERNAL' };
}

export function sendErrorResponse(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = toErrorBody(error, request.log);
  void reply.code(ERROR_STATUS[body.code]).type('application/json').send(body);
}
