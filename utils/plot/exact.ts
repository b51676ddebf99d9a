/** The Calculator's own arithmetic, for a function's constants and for the values that are traced. */
import { CalcError, NeedsConfirmation } from '@/utils/errors';
import { evaluate, isExact, rawText, type SyntaxNode, type Value } from '@/utils/expression';
import { keystrokeMeter, withMeter } from '@/utils/meter';
import type { Random } from '@/utils/number-theory';
import * as Q from '@/utils/rational';

const MAX_DIGITS = 2000;
/** Enough for 17 digits of an ordinary value, and of the least double. */
const PLACES = 30;
const MOST_PLACES = 345;

/** Throws `tooMuchWork` when `work` would be felt as a delay. */
export function briefly<T>(work: () => T): T {
  const meter = keystrokeMeter(() => new CalcError('tooMuchWork'));
  return withMeter(meter, work);
}

function toDouble(value: Value): number {
  if (isExact(value)) return Q.toNumber(value);
  const near = Number(rawText(value, 10, PLACES));
  return Math.abs(near) > 1e-13 ? near : Number(rawText(value, 10, MOST_PLACES));
}

/** The value of a tree in radians, and the double nearest to it. Call it `briefly`. */
export function exactValue(
  tree: SyntaxNode,
  random: Random,
  x?: Value,
): { value: Value; near: number } {
  const beyond = (): CalcError => new CalcError('beyondPlot', { position: tree.position });
  try {
    const value = evaluate(tree, {
      angle: 'rad',
      random,
      variables: x && { x },
      maxDigits: MAX_DIGITS,
    });
    const near = toDouble(value);
    if (!Number.isFinite(near) || (near === 0 && isExact(value) && !Q.isZero(value)))
      throw beyond();
    return { value, near };
  } catch (error) {
    const isLarge =
      error instanceof CalcError && ['tooLarge', 'needsWebAssembly'].includes(error.failure.code);
    throw isLarge || error instanceof NeedsConfirmation ? beyond() : error;
  }
}
