import type { TypedExpression } from './calculator-jobs';
import type { ShownValue } from './value';

export type CollatzErrorCode = 'startBelowOne';

export interface CollatzPoint {
  step: number;
  log10: number;
  /** The value itself, when it is short. */
  digits?: string;
}

export interface CollatzPath {
  steps: number;
  /** False when the run stopped at the step limit. */
  reachedOne: boolean;
  peakStep: number;
  /** Every step of a short run. Of a long one, its ends, its peak, and each stretch's extremes. */
  trace: CollatzPoint[];
}

export interface CollatzJobs {
  collatz: {
    input: {
      start: TypedExpression;
      /** A larger start ends in `needsConfirmation`. Left out once the user has confirmed. */
      maxDigits?: number;
    };
    partial: never;
    output: CollatzPath & { peak: ShownValue };
  };
}
