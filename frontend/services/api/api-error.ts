import type { ErrorCode, FieldProblems } from '@tuleruta/contract/errors';

/** A server error code, or `NETWORK` when the server did not answer. */
export type FailureCode = ErrorCode | 'NETWORK';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly fields: FieldProblems = {},
  ) {
    super(`API call failed with code ${code}`);
  }
}

export const getFailureCode = (error: unknown): FailureCode =>
  error instanceof ApiError ? error.code : 'INTERNAL';

export const getFieldProblems = (error: unknown): FieldProblems =>
  error instanceof ApiError ? error.fields : {};

/** Whether the same call could succeed if it were repeated. */
export const isTransientError = (error: unknown): boolean =>
  ['NETWORK', 'UNAVAILABLE', 'INTERNAL', 'RATE_LIMITED'].includes(getFailureCode(error));
