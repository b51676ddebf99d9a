import type { TypedExpression } from './calculator-jobs';
import type { ShownValue } from './value';

export type SequenceName = 'fibonacci' | 'catalan' | 'bell' | 'factorial';

export interface SequencesJobs {
  sequence: {
    input: {
      name: SequenceName;
      index: TypedExpression;
      /** A larger term ends in `needsConfirmation`. Left out once the user has confirmed. */
      maxDigits?: number;
    };
    partial: never;
    /** The recipe is the Calculator's expression for the term, such as `fib(100)`. */
    output: ShownValue;
  };
}
