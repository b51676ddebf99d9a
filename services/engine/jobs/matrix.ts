import type { TypedExpression } from '@/types/calculator-jobs';
import type { Cells, MatrixJobs, MatrixOperation } from '@/types/matrix';
import { CalcError, NeedsConfirmation } from '@/utils/errors';
import * as Z from '@/utils/integer';
import * as M from '@/utils/matrix';
import { withProgress } from '@/utils/meter';
import * as Q from '@/utils/rational';

import type { Handlers, JobContext } from './context';
import { readSmall } from './small-fields';

interface Operation {
  apply(a: M.Matrix, b: M.Matrix): M.Matrix | Q.Rational;
  /** How it is written, in either language. */
  notation: string;
  /** For those whose numbers can pass the lowest maximum that Settings allows. */
  estimate?(a: M.Matrix, b: M.Matrix): number;
}

const OPERATIONS: Record<MatrixOperation, Operation> = {
  add: { apply: M.add, notation: 'A + B' },
  subtract: { apply: M.subtract, notation: 'A − B' },
  multiply: { apply: M.multiply, notation: 'A × B', estimate: M.productDigits },
  transpose: { apply: M.transpose, notation: 'A^T' },
  determinant: { apply: M.determinant, notation: 'det A', estimate: M.minorDigits },
  inverse: { apply: M.inverse, notation: 'A^-1', estimate: M.minorDigits },
  rank: { apply: (a) => Q.fromInteger(Z.fromNumber(M.rank(a))), notation: 'rank A' },
  rref: { apply: M.rref, notation: 'rref A', estimate: M.minorDigits },
};

const rawCells = (matrix: M.Matrix): Cells => matrix.map((row) => row.map(Q.toString));

function readEntry(context: JobContext<'matrix'>, typed: TypedExpression): Q.Rational {
  const text = typed.text.trim();
  if (text === '') return Q.ZERO;
  // A spreadsheet's row. Its tabs would otherwise group digits, and join 100 and 200.
  if (text.includes('\t')) throw new CalcError('severalEntries');
  const entry = withProgress(() => context.rational(typed));
  if (Math.max(Z.digitCount(entry.num), Z.digitCount(entry.den)) > M.MAX_ENTRY_DIGITS) {
    throw new CalcError('entryTooLong');
  }
  return entry;
}

export const matrixHandlers: Handlers<keyof MatrixJobs> = {
  matrix({ operation, operands, places, maxDigits = Infinity, ...reading }, context) {
    const [a, b] = M.operandNames(operation).map((name, at) =>
      operands[at].map((row, i) =>
        row.map((text, j) =>
          readSmall(context, M.cellId(name, i, j), 'entryTooLong', (limited) =>
            readEntry(limited, { ...reading, text }),
          ),
        ),
      ),
    );
    const { apply, notation, estimate } = OPERATIONS[operation];
    const digits = Math.ceil(estimate?.(a, b) ?? 0);
    if (digits > maxDigits) throw new NeedsConfirmation(digits);
    const result = apply(a, b);
    return withProgress(() => {
      const expression = notation.replace(/[AB]/g, (name) =>
        M.bracketed(rawCells(name === 'A' ? a : b)),
      );
      return 'num' in result
        ? { expression, text: Q.toString(result), value: context.show(result, places) }
        : { expression, cells: rawCells(result) };
    });
  },
};
