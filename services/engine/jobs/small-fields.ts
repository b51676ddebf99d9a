import type { ErrorCode } from '@/types/errors';
import type { JobType } from '@/types/jobs';
import { CalcError, NeedsConfirmation } from '@/utils/errors';

import { createContext, inField, type JobContext } from './context';

/** Room for what a short value is made from, as in 5000!/4999!, and quick to compute. */
const MAX_WORKING_DIGITS = 20_000;

/** Reads a field that takes no huge value. One such as 9^9^7 fails with `code`, before any work. */
export function readSmall<T extends JobType, Value>(
  context: JobContext<T>,
  field: string,
  code: ErrorCode,
  read: (limited: JobContext<T>) => Value,
): Value {
  const digitLimit = Math.min(context.digitLimit ?? Infinity, MAX_WORKING_DIGITS);
  return inField(field, () => {
    try {
      return read(createContext({ ...context, digitLimit }));
    } catch (error) {
      const isHuge =
        error instanceof NeedsConfirmation
          ? error.estimatedDigits > MAX_WORKING_DIGITS
          : error instanceof CalcError && error.failure.code === 'tooLarge';
      throw isHuge ? new CalcError(code) : error;
    }
  });
}
