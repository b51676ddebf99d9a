import type { TypedExpression } from './calculator-jobs';
import type { ShownValue } from './value';

export type MatrixName = 'A' | 'B';

export type MatrixOperation =
  'add' | 'subtract' | 'multiply' | 'transpose' | 'determinant' | 'inverse' | 'rank' | 'rref';

/** Rows of texts: as typed in an input, and raw (`-12`, `3/4`) in an output. */
export type Cells = readonly (readonly string[])[];

export interface MatrixJobs {
  /** A blank cell is 0. A failure in a cell has that cell's `cellId` as its field. */
  matrix: {
    input: Omit<TypedExpression, 'text'> & {
      operation: MatrixOperation;
      /** A, then B if the operation takes two. */
      operands: Cells[];
      places: number;
      maxDigits?: number;
    };
    partial: never;
    /** `expression` is the calculation as History keeps it, and `text` is a value's raw text. */
    output: { expression: string } & ({ cells: Cells } | { value: ShownValue; text: string });
  };
}
