/**
 * A = P(1 + r/m)^(m·t), to the cent. Written out, a century of daily compounding is a fraction of
 * some 150,000 digits. Only its rounding is wanted, so it is enclosed between bounds that tighten
 * until both round alike. That never happens at exactly half a cent, where the fraction is used.
 */
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';
import * as R from '@/utils/real';
import * as B from '@/utils/real/ball';
import { Formula } from '@/utils/real/formula';

import { periodRate } from './terms';

/** In cents. */
export interface Year {
  interest: Integer;
  balance: Integer;
}

/** A power whose denominator is no more than this many digits longer than the cents is written out. */
const SHORT_DIGITS = 500;

/** cents · growth^periods, rounded half-even. */
function grow(cents: Integer, growth: Rational, periods: Rational): Integer {
  const start = Q.fromInteger(cents);
  const step = Q.root(growth, Z.toNumber(periods.den));
  if (!step) return R.round(R.mul(start, R.pow(growth, periods)));
  const steps = Z.toNumber(periods.num);
  // Half a cent needs that denominator to divide twice the cents, so every tie is short.
  const isShort = Z.log10(step.den) * steps <= Z.log10(cents) + SHORT_DIGITS;
  if (isShort) return Q.round(Q.mul(start, Q.pow(step, steps)));
  return new Formula([Formula.of(step)], ([ball], precision) =>
    B.mul(B.exact(cents), B.pow(ball, steps, precision), precision),
  ).toScaled(0, true);
}

/** One row for each year or part of one. No rounding carries from a year to the next. */
export function compound(
  cents: Integer,
  percent: Rational,
  periodsPerYear: number,
  years: Rational,
): Year[] {
  const growth = Q.add(Q.ONE, periodRate(percent, periodsPerYear));
  const perYear = Q.fromInteger(Z.fromNumber(periodsPerYear));
  const length = Z.toNumber(Q.ceil(years));
  const balances = Array.from({ length }, (_, past) => {
    const elapsed = past + 1 < length ? Q.fromInteger(Z.fromNumber(past + 1)) : years;
    return grow(cents, growth, Q.mul(elapsed, perYear));
  });
  return balances.map((balance, at) => ({
    interest: Z.sub(balance, balances[at - 1] ?? cents),
    balance,
  }));
}
