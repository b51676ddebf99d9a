import type { TypedExpression } from '@/types/calculator-jobs';
import type { JobInput, JobOutput, JobPartial, JobType } from '@/types/jobs';
import { CalcError } from '@/utils/errors';
import { requireInteger } from '@/utils/expression';
import type { Integer } from '@/utils/integer';

import { readTyped, type Reader } from './read-value';

export interface JobContext<T extends JobType> extends Reader {
  /** Reports all that is known so far. A later partial replaces it, so never change it afterwards. */
  partial(partial: JobPartial<T>): void;
  /** Reads a field's text. A failure carries `field`. */
  integer(typed: TypedExpression, field?: string): Integer;
}

/** The handlers of some jobs. Each is synchronous, and fails by throwing a CalcError. */
export type Handlers<Types extends JobType> = {
  [T in Types]: (input: JobInput<T>, context: JobContext<T>) => JobOutput<T>;
};

export function createContext<T extends JobType>(
  setting: Omit<JobContext<T>, 'integer'>,
): JobContext<T> {
  return {
    ...setting,
    integer(typed, field) {
      try {
        return requireInteger(readTyped(setting, typed).value);
      } catch (error) {
        if (!(error instanceof CalcError)) throw error;
        throw new CalcError(error.failure.code, { ...error.failure, field });
      }
    },
  };
}
