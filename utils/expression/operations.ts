import type { AngleUnit } from '@/types/value';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { isProbablePrime, nextPrime, totient } from '@/utils/number-theory';
import * as Q from '@/utils/rational';
import * as R from '@/utils/real';
import type { Value } from '@/utils/real';
import * as S from '@/utils/sequences';

import type { NumberNode, OperationName } from './syntax';

export interface Environment {
  angle: AngleUnit;
  /** Fills its argument with secure random bytes, for primality tests. */
  random: (bytes: Uint8Array) => void;
}

/** What is known of an operand that may not be computed yet. NaN stands for unknown. */
export interface Outline {
  log10: number;
  /** As a double. Infinity also stands for a huge value of unknown sign. */
  value: number;
}

export interface Operation {
  run(operands: Value[], environment: Environment): Value;
  /** log10 of the result's magnitude, or NaN where that takes the operands' digits. */
  foresee?(operands: Outline[]): number;
}

/** Bell numbers take more than quadratic time: this one takes about ten seconds. */
const MAX_BELL_INDEX = 20_000;

const onIntegers = (
  run: (operands: Integer[], environment: Environment) => Integer,
): Operation => ({
  run: (operands, environment) => Q.fromInteger(run(operands.map(R.requireInteger), environment)),
});

const rounding = (round: (x: Value) => Integer): Operation => ({
  run: ([x]) => Q.fromInteger(round(x)),
  foresee: ([x]) => (x.log10 > 1 ? x.log10 : NaN),
});

const angular = (run: (x: Value, unit: AngleUnit) => Value): Operation => ({
  run: ([x], { angle }) => run(x, angle),
});

function atLeast(least: Integer, n: Integer): Integer {
  if (Z.compare(n, least) < 0) throw new CalcError('outOfDomain');
  return n;
}

function sequence(
  term: (n: number) => Integer,
  log10: (n: number) => number,
  max = Infinity,
): Operation {
  return {
    ...onIntegers(([index]) => {
      const n = Z.toNumber(atLeast(0n, index));
      const size = log10(n);
      if (n > max) throw new CalcError(size > Z.MAX_DIGITS ? 'tooLarge' : 'tooMuchWork');
      R.checkSize(size);
      return term(n);
    }),
    foresee: ([n]) => log10(n.value),
  };
}

function binomial([n, k]: Integer[]): Integer {
  const rest = Z.sub(atLeast(0n, n), k);
  if (Z.sign(k) < 0 || Z.sign(rest) < 0) return 0n;
  const count = Z.toNumber(Z.compare(k, rest) < 0 ? k : rest);
  R.checkSize(S.log10Binomial(Z.log10(n), count));
  return Z.binomial(n, count);
}

function lcm([a, b]: Integer[]): Integer {
  if (a === 0n || b === 0n) return 0n;
  const cofactor = Z.div(a, Z.gcd(a, b));
  R.checkSize(Z.log10(cofactor) + Z.log10(b));
  return Z.abs(Z.mul(cofactor, b));
}

export const OPERATIONS: Record<OperationName, Operation> = {
  pi: { run: R.pi },
  e: { run: R.e },
  add: {
    run: ([a, b]) => R.add(a, b),
    // Terms of like size may cancel.
    foresee: ([a, b]) => (Math.abs(a.log10 - b.log10) > 9 ? Math.max(a.log10, b.log10) : NaN),
  },
  multiply: { run: ([a, b]) => R.mul(a, b), foresee: ([a, b]) => a.log10 + b.log10 },
  negate: { run: ([x]) => R.neg(x), foresee: ([x]) => x.log10 },
  reciprocal: { run: ([x]) => R.reciprocal(x), foresee: ([x]) => -x.log10 },
  mod: { run: ([a, b]) => R.mod(a, b) },
  power: { run: ([x, y]) => R.pow(x, y), foresee: ([x, y]) => x.log10 * y.value },
  factorial: sequence((n) => Z.factorial(n), S.log10Factorial),
  doubleFactorial: sequence((n) => Z.doubleFactorial(n), S.log10DoubleFactorial),
  fib: sequence((n) => Z.fibonacci(n), S.log10Fibonacci),
  catalan: sequence(S.catalan, S.log10Catalan),
  bell: sequence(S.bell, S.log10Bell, MAX_BELL_INDEX),
  abs: { run: ([x]) => R.abs(x), foresee: ([x]) => x.log10 },
  floor: rounding(R.floor),
  ceil: rounding(R.ceil),
  round: rounding(R.round),
  gcd: onIntegers(([a, b]) => Z.gcd(a, b)),
  lcm: onIntegers(lcm),
  isqrt: { ...onIntegers(([n]) => Z.isqrt(n)), foresee: ([n]) => n.log10 / 2 },
  powmod: onIntegers(([base, exponent, modulus]) => Z.powMod(base, exponent, modulus)),
  invmod: onIntegers(([n, modulus]) => Z.invMod(n, modulus)),
  binomial: onIntegers(binomial),
  totient: onIntegers(([n], { random }) => totient(atLeast(1n, n), random)),
  isprime: onIntegers(([n], { random }) => (isProbablePrime(n, random) ? 1n : 0n)),
  nextprime: onIntegers(([n], { random }) => nextPrime(n, random)),
  sqrt: { run: ([x]) => R.sqrt(x), foresee: ([x]) => x.log10 / 2 },
  cbrt: { run: ([x]) => R.cbrt(x), foresee: ([x]) => x.log10 / 3 },
  exp: { run: ([x]) => R.exp(x) },
  ln: { run: ([x]) => R.ln(x) },
  log: { run: ([x]) => R.log(x) },
  sin: angular(R.sin),
  cos: angular(R.cos),
  tan: angular(R.tan),
  asin: angular(R.asin),
  acos: angular(R.acos),
  atan: angular(R.atan),
};

export const SQUARE: Operation = { run: ([x]) => R.mul(x, x), foresee: ([x]) => 2 * x.log10 };

/** `floor(a/b)`, which on integers is one division and needs no lowest terms. */
export const FLOOR_DIVIDE: Operation = {
  run: ([a, b]) =>
    Q.fromInteger(
      R.isExact(a) && R.isExact(b) && Q.isInteger(a) && Q.isInteger(b)
        ? Z.div(a.num, b.num)
        : R.floor(R.mul(a, R.reciprocal(b))),
    ),
  foresee: ([a, b]) => (a.log10 - b.log10 > 1 ? a.log10 - b.log10 : NaN),
};

/** `a^k mod m`, or `-a^k mod m`, which on integers never builds the power. */
function powerMod(signed: (x: Value) => Value): Operation {
  return {
    run(operands, environment) {
      const [base, exponent, modulus] = operands;
      const power = operands.every((x) => R.isExact(x) && Q.isInteger(x))
        ? OPERATIONS.powmod.run(operands, environment)
        : R.pow(base, exponent);
      return R.mod(signed(power), modulus);
    },
  };
}

export const POWER_MOD = powerMod((x) => x);
export const NEGATED_POWER_MOD = powerMod(R.neg);

export function literal({ digits, base, exponent }: NumberNode): Operation {
  const leadingZeros = digits[0] === '0' ? digits.search(/[^0]/) : 0;
  if (leadingZeros < 0) return { run: () => Q.ZERO };
  const length = digits.length - leadingZeros;
  const log10 = (length - 1) * Math.log10(base) + exponent;
  return {
    run() {
      R.checkSize(Math.max(log10, log10 - exponent, -exponent));
      return base === 10 ? Q.fromDigits(digits, exponent) : Q.fromInteger(Z.parse(digits, base));
    },
    foresee() {
      const lead = digits.slice(leadingZeros, leadingZeros + 12);
      return log10 + Math.log10(parseInt(lead, base) / base ** (lead.length - 1));
    },
  };
}
