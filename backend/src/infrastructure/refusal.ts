import type { ErrorCode, FieldProblem, FieldProblems } from '@tuleruta/contract/errors';

/** A "no" that the caller is meant to see. Thrown inside a transaction, it undoes all of it. */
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
