import type { ErrorCode, FieldProblem, FieldProblems } from '@tuleruta/contract/errors';

/** An expected error whose `code` is sent to the client. Throwing it rolls back a transaction. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldProblems,
  ) {
    super(code);
  }
}

export function refuse(code: ErrorCode): never {
  throw new Refusal(code);
}

export function refuseField(field: string, problem: FieldProblem): never {
  throw new Refusal('INVALID_INPUT', { [field]: problem });
}
