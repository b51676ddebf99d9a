/** Results as text: for the screen, for a screen reader and for History. */
import type { TFunction } from 'i18next';

import { spoken } from '@/components/steps';
import type { Factors, Primality } from '@/types/number-theory';
import type { ShownValue } from '@/types/value';
import {
  formatDigits,
  LONGEST_PRIME,
  productExpression,
  superscript,
  type NumberStyle,
} from '@/utils/format';
import { shorten } from '@/utils/format/shorten';

/** A product stops after this many primes, and a table lists them all. */
export const TERMS_SHOWN = 16;

export const primeText = (prime: string, style: NumberStyle): string =>
  prime.length > LONGEST_PRIME ? shorten(prime) : formatDigits(prime, style);

export function spokenProduct(found: Factors, t: TFunction): string {
  const { length } = found.factors;
  const start = productExpression({ ...found, factors: found.factors.slice(0, TERMS_SHOWN) }, '·');
  const more = `, ${t('number.spoken.andSoOn')}. ${t('numberTheory.primeCount', { primes: length })}`;
  return spoken(start, t) + (length > TERMS_SHOWN ? more : '');
}

interface VerdictWords {
  answer: string;
  reason: string;
  /** The error bound of a probable prime, which ends its reason. */
  bound?: { text: string; spoken: string };
}

export function verdictWords(verdict: Primality<ShownValue>, t: TFunction): VerdictWords {
  const answer = t(`numberTheory.verdict.${verdict.kind}`);
  if (verdict.kind !== 'probablePrime') {
    const factor = verdict.kind === 'hasFactor' ? verdict.factor.recipe.expression : '';
    return { answer, reason: t(`numberTheory.reason.${verdict.kind}`, { factor }) };
  }
  const count = verdict.rounds;
  const bound = { text: `4⁻${superscript(count)}`, spoken: spoken(`4^−${count}`, t) };
  return { answer, reason: t('numberTheory.reason.probablePrime', { count }), bound };
}
