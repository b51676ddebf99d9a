/**
 * Evaluation has two passes. The first computes whatever is small and turns the rest into steps
 * whose sizes are foreseen, so `(1000000!)^100` is refused, and `(1000000!)^2` asks once with its
 * full size, before any heavy work. The second pass runs those steps.
 */
import { CalcError, NeedsConfirmation } from '@/utils/errors';
import { spend, stage } from '@/utils/meter';
import * as Q from '@/utils/rational';
import * as R from '@/utils/real';
import type { Value } from '@/utils/real';

import { OPERATIONS, SQUARE, type Environment, type Operation, type Outline } from './operations';

/** Work that the first pass put off. */
interface Step {
  operation: Operation;
  operands: Planned[];
  position: number;
  /** log10 of the result's magnitude, or NaN. */
  log10: number;
  /** Its share of the progress bar. */
  weight: number;
}

export type Planned = Value | Step;

/** Results up to this long are computed in the first pass. */
const SMALL_DIGITS = 5_000;

const isStep = (x: Planned): x is Step => 'operation' in x;
const isValue = (x: Planned): x is Value => !isStep(x);

function outline(x: Planned): Outline {
  if (isStep(x)) {
    // Near zero a foreseen logarithm is mostly rounding error, which a power would multiply.
    return { log10: Math.abs(x.log10) > 1 ? x.log10 : NaN, value: x.log10 > 308 ? Infinity : NaN };
  }
  if (!R.isExact(x) || Q.isZero(x)) return { log10: NaN, value: NaN };
  return { log10: Q.log10(x), value: Q.height(x) < 308 || Q.isInteger(x) ? Q.toNumber(x) : NaN };
}

function isSame(a: Planned, b: Planned, depth: number): boolean {
  if (isValue(a)) return isValue(b) && R.isExact(a) && R.isExact(b) && Q.equals(a, b);
  if (isValue(b) || a.operation !== b.operation || depth === 0) return false;
  return a.operands.every((operand, i) => isSame(operand, b.operands[i], depth - 1));
}

/** Gives a failure the position of the operator at fault. */
const located = (error: unknown, position: number): unknown =>
  error instanceof CalcError && error.failure.position === undefined
    ? new CalcError(error.failure.code, { position })
    : error;

export class Plan {
  private peakDigits = 0;

  constructor(
    private readonly environment: Environment,
    private readonly maxDigits: number,
  ) {}

  /** Runs `build`, which calls `apply`, as the first pass, and then the second. */
  evaluate(build: () => Planned): Value {
    const planned = R.withDigitLimit(Math.min(SMALL_DIGITS, this.maxDigits), build);
    if (isValue(planned)) return planned;
    if (this.peakDigits > this.maxDigits) throw new NeedsConfirmation(this.peakDigits);
    return R.withDigitLimit(this.maxDigits, () => this.runSteps(planned));
  }

  apply(operation: Operation, operands: Planned[], position: number): Planned {
    try {
      if (!operands.every(isValue)) return this.putOff(operation, operands, position, 0);
      try {
        return this.run(operation, operands);
      } catch (error) {
        if (!(error instanceof NeedsConfirmation)) throw error;
        return this.putOff(operation, operands, position, error.estimatedDigits);
      }
    } catch (error) {
      throw located(error, position);
    }
  }

  private run(operation: Operation, operands: Value[]): Value {
    return R.checkMagnitude(operation.run(operands, this.environment));
  }

  private putOff(operation: Operation, operands: Planned[], position: number, known: number): Step {
    if (operation === OPERATIONS.multiply && isSame(operands[0], operands[1], 4)) {
      return this.putOff(SQUARE, [operands[0]], position, known);
    }
    const log10 = operation.foresee?.(operands.map(outline)) ?? NaN;
    const digits = known > 0 ? known : R.digitsOf(Math.abs(log10));
    const weight = Math.max(digits, ...operands.map((x) => (isStep(x) ? x.weight / 2 : 0)));
    this.peakDigits = Math.max(this.peakDigits, digits);
    return { operation, operands, position, log10, weight };
  }

  private runSteps(root: Planned): Value {
    const operandsOf = (x: Planned): Planned[] => (isStep(x) ? x.operands : []);
    const total = R.foldTree<Planned, number>(root, operandsOf, (x, weights) =>
      weights.reduce((sum, weight) => sum + weight, isStep(x) ? x.weight : 0),
    );
    spend(total);
    let done = 0;
    return R.foldTree<Planned, Value>(root, operandsOf, (x, operands) => {
      if (isValue(x)) return x;
      const from = done / total;
      done += x.weight;
      try {
        return stage(from, done / total, () => this.run(x.operation, operands));
      } catch (error) {
        throw located(error, x.position);
      }
    });
  }
}
