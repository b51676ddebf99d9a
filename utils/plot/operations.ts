/** Each operation of the language on doubles, at a point and over a stretch. NaN is undefined. */
import type { OperationName } from '@/utils/expression';
import * as Z from '@/utils/integer';
import * as Q from '@/utils/rational';

import * as S from './span';
import type { Span, Verdict } from './span';

export interface Unary {
  at: (a: number) => number;
  over: (a: Span) => Verdict;
}

export interface Binary {
  at: (a: number, b: number) => number;
  over: (a: Span, b: Span) => Verdict;
}

const { PI } = Math;

const plain = (at: Unary['at']): Unary => ({ at, over: (a) => S.aroundZero(a, at) });

const stepped = (at: Unary['at']): Unary => ({
  at,
  over(a) {
    const level = at(a.low);
    return level === at(a.high) ? S.between(level, level) : 'suspect';
  },
});

const wave = (at: Unary['at'], crest: number): Unary => ({
  at,
  over(a) {
    const first = at(a.low);
    const last = at(a.high);
    if (Number.isNaN(first + last)) return a.low === a.high ? 'nowhere' : 'suspect';
    return S.between(
      S.passes(a, crest + PI, 2 * PI) ? -1 : Math.min(first, last),
      S.passes(a, crest, 2 * PI) ? 1 : Math.max(first, last),
    );
  },
});

const tan: Unary = {
  at: Math.tan,
  over(a) {
    if (S.passes(a, PI / 2, PI)) return 'suspect';
    const first = Math.tan(a.low);
    const last = Math.tan(a.high);
    // Rounding can put a pole on the wrong side of an end, but then the values fall.
    return first <= last ? S.between(first, last) : 'suspect';
  },
};

function roundHalfEven(a: number): number {
  const nearest = Math.round(a);
  return nearest - a === 0.5 && nearest % 2 !== 0 ? nearest - 1 : nearest;
}

const floor = stepped(Math.floor);

export const UNARY = {
  negate: { at: (a) => -a, over: S.negate },
  reciprocal: plain((a) => (a === 0 ? NaN : 1 / a)),
  abs: {
    at: Math.abs,
    over: (a) =>
      a.low >= 0 ? a : a.high <= 0 ? S.negate(a) : S.between(0, Math.max(-a.low, a.high)),
  },
  floor,
  ceil: stepped(Math.ceil),
  round: stepped(roundHalfEven),
  sqrt: plain(Math.sqrt),
  cbrt: plain(Math.cbrt),
  exp: plain(Math.exp),
  ln: plain((a) => (a > 0 ? Math.log(a) : NaN)),
  log: plain((a) => (a > 0 ? Math.log10(a) : NaN)),
  sin: wave(Math.sin, PI / 2),
  cos: wave(Math.cos, 0),
  tan,
  asin: plain(Math.asin),
  acos: plain(Math.acos),
  atan: plain(Math.atan),
} satisfies Partial<Record<OperationName, Unary>>;

export const DIVIDE: Binary = { at: (a, b) => (b === 0 ? NaN : a / b), over: S.divide };

function raise(base: number, exponent: number): number {
  return Number.isNaN(base) || (base === 0 && exponent < 0) ? NaN : Math.pow(base, exponent);
}

export const BINARY = {
  add: { at: (a, b) => a + b, over: S.add },
  multiply: { at: (a, b) => a * b, over: S.multiply },
  mod: {
    at: (a, b) => a - b * Math.floor(a / b),
    over(a, b) {
      const quotient = S.divide(a, b);
      const whole = typeof quotient === 'string' ? quotient : floor.over(quotient);
      return typeof whole === 'string' ? whole : S.add(a, S.negate(S.multiply(b, whole)));
    },
  },
  /** With an exponent that varies, a negative base has values at scattered points and no curve. */
  power: {
    at: raise,
    over(a, b) {
      if (b.low === b.high && Number.isInteger(b.low))
        return S.aroundZero(a, (x) => raise(x, b.low));
      if (a.high < 0) return S.passes(b, 0, 1) ? 'suspect' : 'nowhere';
      if (a.low < 0 || (a.low === 0 && b.low <= 0)) return 'suspect';
      const p = raise(a.low, b.low);
      const q = raise(a.low, b.high);
      const r = raise(a.high, b.low);
      const s = raise(a.high, b.high);
      return S.between(Math.min(p, q, r, s), Math.max(p, q, r, s));
    },
  },
} satisfies Partial<Record<OperationName, Binary>>;

/** A negative base has the real roots of odd degree, as in the Calculator: (−8)^(2/3) is 4. */
export function rationalPower(exponent: Q.Rational): Unary {
  const y = Q.toNumber(exponent);
  const signOfNegative = Z.isEven(exponent.den) ? NaN : Z.isEven(exponent.num) ? 1 : -1;
  const at = (a: number): number => (a < 0 ? signOfNegative * raise(-a, y) : raise(a, y));
  return { at, over: (a) => S.power(a, y, at) };
}
