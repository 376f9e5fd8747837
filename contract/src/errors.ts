// Error codes and field problems. One without a translation fails the app's type check.

export const ERROR_STATUS = {
  INVALID_INPUT: 400,
  OUTSIDE_SERVICE_AREA: 400,
  SMS_UNAVAILABLE: 400,
  INVALID_PHOTO: 400,
  INVALID_RECEIPT: 400,
  UNAUTHENTICATED: 401,
  WRONG_CODE: 401,
  EXPIRED_CODE: 401,
  FORBIDDEN: 403,
  SUSPENDED: 403,
  NOT_FOUND: 404,
  PROFILE_INCOMPLETE: 409,
  CONTACT_TAKEN: 409,
  ROUTE_LIMIT: 409,
  ROUTE_PAUSED: 409,
  SEATS_BELOW_RIDERS: 409,
  OWN_ROUTE: 409,
  DUPLICATE_REQUEST: 409,
  REQUEST_CHANGED: 409,
  NO_SEATS: 409,
  ALREADY_COMPLETED: 409,
  NO_RIDE_ON_DATE: 409,
  NOT_A_RIDER: 409,
  DATE_SKIPPED: 409,
  DATE_IN_PAST: 409,
  DATE_IN_FUTURE: 409,
  DATE_TOO_FAR: 409,
  ALERT_LIMIT: 409,
  CHAT_CLOSED: 409,
  BILLING_UNAVAILABLE: 409,
  RECEIPT_IN_USE: 409,
  TOO_LARGE: 413,
  RATE_LIMITED: 429,
  TOO_MANY_CODES: 429,
  TOO_MANY_TRIES: 429,
  TOO_MANY_REQUESTS: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
  DELIVERY_FAILED: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
export const ERROR_CODES = Object.keys(ERROR_STATUS) as ErrorCode[];

/** What is wrong with one field of an `INVALID_INPUT`. Schemas use these as their messages. */
export const FIELD_PROBLEMS = [
  'INVALID',
  'REQUIRED',
  'TOO_SHORT',
  'TOO_LONG',
  'OUT_OF_RANGE',
  'BAD_CHARACTERS',
  'OFFENSIVE',
  'NOT_A_CONTACT',
  'NOT_AN_EMAIL',
  'NOT_A_PHONE',
  'FOREIGN_PHONE',
  'SAME_CONTACT',
  'NOT_A_CODE',
  'NOT_A_PRICE',
  'PRICE_OUT_OF_RANGE',
  'SAME_PLACE',
  'NO_DAYS',
  'DAY_NOT_OFFERED',
] as const;

export type FieldProblem = (typeof FIELD_PROBLEMS)[number];
export type FieldProblems = Record<string, FieldProblem>;

export const toFieldProblem = (message: string | undefined): FieldProblem =>
  FIELD_PROBLEMS.find((problem) => problem === message) ?? 'INVALID';

export interface ErrorBody {
  code: ErrorCode;
  fields?: FieldProblems;
}
