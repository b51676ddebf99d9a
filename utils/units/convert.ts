import { CalcError } from '@/utils/errors';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import { CATEGORIES, UNITS } from './definitions';

/** Between two units of one category. Throws `belowAbsoluteZero`. */
export function convertUnit(value: Rational, from: string, to: string): Rational {
  const [source, target] = [UNITS[from], UNITS[to]];
  const base = Q.mul(Q.add(value, source.offset ?? Q.ZERO), source.factor);
  if (from in CATEGORIES.temperature && Q.sign(base) < 0) throw new CalcError('belowAbsoluteZero');
  return Q.sub(Q.div(base, target.factor), target.offset ?? Q.ZERO);
}

/** Through the euro: each rate is what one euro buys. */
export const convertCurrency = (amount: Rational, fromRate: string, toRate: string): Rational =>
  Q.div(Q.mul(amount, Q.parse(toRate)), Q.parse(fromRate));
