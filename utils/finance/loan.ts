import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { spend } from '@/utils/meter';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import { periodRate } from './terms';

/** In cents. The payment is the interest plus the principal; the balance is what is left after. */
export interface Month {
  payment: Integer;
  interest: Integer;
  principal: Integer;
  balance: Integer;
}

const MONTH_COST = 2000;

/** M = P·i / (1 − (1 + i)^−n), or P/n at no interest. */
function levelPayment(cents: Integer, rate: Rational, months: number): Integer {
  if (Q.isZero(rate)) return Q.round(Q.of(cents, Z.fromNumber(months)));
  const repaid = Q.sub(Q.ONE, Q.pow(Q.add(Q.ONE, rate), -months));
  return Q.round(Q.div(Q.mul(Q.fromInteger(cents), rate), repaid));
}

/**
 * The payment and each month's interest are rounded half-even, and the last payment is whatever
 * is still owed. A payment that was rounded up can clear the debt early, which ends the schedule.
 */
export function amortize(
  cents: Integer,
  percent: Rational,
  months: number,
): { payment: Integer; schedule: Month[] } {
  const rate = periodRate(percent, 12);
  const level = levelPayment(cents, rate, months);
  const schedule: Month[] = [];
  for (let balance = cents; balance !== 0n;) {
    spend(MONTH_COST);
    const interest = Q.round(Q.mul(Q.fromInteger(balance), rate));
    const owed = Z.add(balance, interest);
    const isLast = schedule.length === months - 1 || Z.compare(owed, level) < 0;
    const payment = isLast ? owed : level;
    balance = Z.sub(owed, payment);
    schedule.push({ payment, interest, principal: Z.sub(payment, interest), balance });
  }
  return { payment: level, schedule };
}
