/**
 * Formulas are written once, as text such as `c = m^e mod n`, and from that they are drawn with
 * symbols, drawn with numbers and spoken. Terms are parted by spaces; `^` raises the rest of
 * its term.
 */
import type { TFunction } from 'i18next';

import { isLong, shorten } from '@/utils/format/shorten';

/** Decimal digits by symbol. */
export type Values = Readonly<Record<string, string>>;

export interface Equation {
  /** Sides parted by ` = `. */
  formula: string;
  values: Values;
}

const SYMBOL = /[φλ]\(n\)|[A-Za-z]+[₀-₉]*′?/g;

/** `r` and 12 make `r₁₂`. */
export const subscripted = (symbol: string, index: number): string =>
  symbol + String(index).replace(/\d/g, (digit) => '₀₁₂₃₄₅₆₇₈₉'[Number(digit)]);

function substitute(text: string, values: Values, write: (digits: string) => string): string {
  return text.replace(SYMBOL, (symbol: string, offset: number) => {
    const digits = values[symbol];
    if (digits === undefined) return symbol;
    return digits.startsWith('-') && offset > 0 ? `(${write(digits)})` : write(digits);
  });
}

/**
 * The formula with its numbers in. One that defines a symbol reads as it would be worked by
 * hand: `n = p × q` becomes `n = 61 × 53 = 3233`.
 */
export function worked({ formula, values }: Equation, write = shorten): string {
  const [left, ...right] = formula.split(' = ');
  if (!(left in values) || !right.length) return substitute(formula, values, write);
  const sides = [...right, left].map((side) => substitute(side, values, write));
  return [left, ...new Set(sides)].join(' = ');
}

/** The symbols whose numbers `worked` cuts short, with all their digits. */
export function longValues(equations: readonly Equation[]): [symbol: string, digits: string][] {
  const used = equations.flatMap(({ formula, values }) =>
    (formula.match(SYMBOL) ?? []).map((symbol) => [symbol, values[symbol] ?? ''] as const),
  );
  return [...new Map(used)].filter(([, digits]) => isLong(digits.replace('-', '')));
}

const WORDS = {
  '=': 'equals',
  '≠': 'differs',
  '<': 'below',
  '+': 'plus',
  '−': 'minus',
  '-': 'minus',
  '×': 'times',
  '·': 'times',
  '^': 'power',
  '(': 'open',
  ')': 'close',
  ',': 'and',
  '′': 'prime',
  'φ(n)': 'phi',
  'λ(n)': 'lambda',
  // Aloud, these would be mistaken for a and b.
  A: 'capitalA',
  B: 'capitalB',
  mod: 'mod',
  gcd: 'gcd',
  lcm: 'lcm',
} as const;
const SPOKEN_HEAD = 6;

/** A formula in words; numbers too long to listen to are summarised. */
export function spoken(text: string, t: TFunction): string {
  const tokens = text
    .replace(/(gcd|lcm)\((.*)\)/, '$1 $2')
    .match(/[φλ]\(n\)|[A-Za-z]+|\d+|[₀-₉]+|\S/g);
  return (tokens ?? [])
    .map((token) => {
      if (token in WORDS) return t(`steps.spoken.${WORDS[token as keyof typeof WORDS]}`);
      if (!isLong(token)) return token.normalize('NFKC');
      const head = Array.from(token.slice(0, SPOKEN_HEAD)).join(' ');
      return t('steps.spoken.long', { digits: token.length, head });
    })
    .join(' ');
}
