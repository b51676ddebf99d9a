import { CalcError, NeedsConfirmation } from '@/utils/errors';
import * as Z from '@/utils/integer';
import { spend } from '@/utils/meter';

const STEP_COST = 100;
const DIGIT_COST = 20;

let digitLimit = Infinity;

/** Runs work in which a step longer than `digits` throws NeedsConfirmation before it starts. */
export function withDigitLimit<T>(digits: number, work: () => T): T {
  const outer = digitLimit;
  digitLimit = digits;
  try {
    return work();
  } finally {
    digitLimit = outer;
  }
}

/** The digits of a number with this log10. Throws `tooLarge` above the hard limit. */
export function digitsOf(log10: number): number {
  const digits = log10 > 0 ? Math.floor(log10 + 1e-9) + 1 : 1;
  if (digits > Z.MAX_DIGITS) throw new CalcError('tooLarge');
  return digits;
}

/** Call before making a number with this log10. It pays the meter in advance. */
export function checkSize(log10: number): void {
  const digits = digitsOf(log10);
  if (digits > digitLimit) throw new NeedsConfirmation(digits);
  spend(STEP_COST + DIGIT_COST * digits);
}
