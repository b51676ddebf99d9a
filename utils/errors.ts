import type { ErrorCode, Failure } from '@/types/errors';

/** A failure that the user can be told about. */
export class CalcError extends Error {
  readonly failure: Failure;

  constructor(code: ErrorCode, where: Omit<Failure, 'code'> = {}) {
    super(code);
    this.failure = { code, ...where };
  }
}

/** Thrown before work whose result is estimated above the user's maximum digits. */
export class NeedsConfirmation extends Error {
  constructor(readonly estimatedDigits: number) {
    super('needsConfirmation');
  }
}
