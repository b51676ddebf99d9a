import type { TypedExpression } from '@/types/calculator-jobs';
import type { ErrorCode } from '@/types/errors';
import type { FinanceJobs } from '@/types/finance';
import { percentText } from '@/utils/expression';
import * as F from '@/utils/finance';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import * as Q from '@/utils/rational';

import type { Handlers, JobContext } from './context';
import { readSmall } from './small-fields';

type FinanceJob = keyof FinanceJobs;

/** The most places that a decimal needs when its denominator is within the limit. */
const LONGEST_DECIMAL = 100;

const money = (cents: Integer): string => Q.scaledToString(cents, 2);

/** A decimal where that is exact, and otherwise a fraction. */
function exactText(x: Q.Rational): string {
  const { scaled, rounded } = Q.toScaled(x, LONGEST_DECIMAL);
  return rounded ? Q.toString(x) : Q.scaledToString(scaled, LONGEST_DECIMAL).replace(/\.?0*$/, '');
}

function readTerm<T extends FinanceJob, Term>(
  context: JobContext<T>,
  typed: TypedExpression,
  field: string,
  outOfRange: ErrorCode,
  toTerm: (value: Q.Rational) => Term,
): Term {
  return readSmall(context, field, outOfRange, (limited) => toTerm(limited.rational(typed)));
}

function readSum<T extends FinanceJob>(
  { principal, rate }: FinanceJobs[FinanceJob]['input'],
  context: JobContext<T>,
): { cents: Integer; percent: Q.Rational; terms: { principal: string; rate: string } } {
  const cents = readSmall(context, 'principal', 'amountOutOfRange', (limited) =>
    F.toCents(limited.amount(principal)),
  );
  const bare = { ...rate, text: percentText(rate.text) };
  const percent = readTerm(context, bare, 'rate', 'rateOutOfRange', F.toPercent);
  return { cents, percent, terms: { principal: money(cents), rate: exactText(percent) } };
}

export const financeHandlers: Handlers<FinanceJob> = {
  compoundInterest(input, context) {
    const { cents, percent, terms } = readSum(input, context);
    const compounds = readTerm(
      context,
      input.compounds,
      'compounds',
      'compoundsOutOfRange',
      F.toCompounds,
    );
    const years = readTerm(context, input.years, 'years', 'yearsOutOfRange', F.toYears);
    const table = F.compound(cents, percent, compounds, years);
    const amount = table[table.length - 1].balance;
    return {
      terms: { ...terms, compounds: String(compounds), years: exactText(years) },
      amount: money(amount),
      interest: money(Z.sub(amount, cents)),
      endsMidYear: !Q.isInteger(years),
      rows: table.map(({ interest, balance }) => [money(interest), money(balance)]),
    };
  },

  loan(input, context) {
    const { cents, percent, terms } = readSum(input, context);
    const months = readTerm(context, input.months, 'months', 'monthsOutOfRange', F.toMonths);
    const { payment, schedule } = F.amortize(cents, percent, months);
    const total = schedule.reduce<Integer>((sum, month) => Z.add(sum, month.payment), 0n);
    return {
      terms: { ...terms, months: String(months) },
      payment: money(payment),
      lastPayment: money(schedule[schedule.length - 1].payment),
      interest: money(Z.sub(total, cents)),
      total: money(total),
      rows: schedule.map((month) => [
        money(month.payment),
        money(month.interest),
        money(month.principal),
        money(month.balance),
      ]),
    };
  },
};
