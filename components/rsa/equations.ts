/** Every equation that the RSA screen shows. The numbers in them all come from the engine. */
import { subscripted, type Equation, type Values } from '@/components/steps/formula';
import type { CrtWorking, Digits, KeyNumbers, KeyReport, Verification } from '@/types/rsa';

const symbolsOf = ({ phi, ...rest }: KeyNumbers): Values => ({ ...rest, 'φ(n)': phi });

function withValues<Name extends string>(
  values: Values,
  formulas: Record<Name, string>,
): Record<Name, Equation> {
  const entries = Object.entries<string>(formulas).map(([name, formula]) => [
    name,
    { formula, values },
  ]);
  return Object.fromEntries(entries) as Record<Name, Equation>;
}

/** Those that the owner and an attacker share. */
export function keyEquations(
  key: KeyNumbers,
): Record<'distinct' | 'range' | 'n' | 'factors' | 'phi' | 'count' | 'd', Equation> {
  return withValues(symbolsOf(key), {
    distinct: 'q ≠ p',
    range: '1 < e < φ(n)',
    n: 'n = p × q',
    factors: 'p × q = n',
    phi: 'φ(n) = (p − 1) × (q − 1)',
    count: 'φ(n) = n − q − p + 1',
    d: 'd = e^−1 mod φ(n)',
  });
}

type ReportEquation =
  'coprime' | 'bezout' | 'lift' | 'check' | 'product' | 'division' | 'lambda' | 'dLambda';

export function reportEquations(report: KeyReport): Record<ReportEquation, Equation> {
  const { numbers, bezout, check, carmichael } = report;
  const values = {
    ...symbolsOf(numbers),
    x: bezout.x,
    y: bezout.y,
    z: check.product,
    k: check.multiple,
    'λ(n)': carmichael.lambda,
    'd′': carmichael.dLambda,
  };
  return withValues(values, {
    coprime: `gcd(e, φ(n)) = ${bezout.gcd}`,
    bezout: `x × φ(n) + y × e = ${bezout.gcd}`,
    lift: bezout.y.startsWith('-') ? 'd = y + φ(n)' : 'd = y',
    check: `(e × d) mod φ(n) = ${check.remainder}`,
    product: 'z = e × d',
    division: `k × φ(n) + ${check.remainder} = z`,
    lambda: 'λ(n) = lcm(p − 1, q − 1)',
    dLambda: 'd′ = d mod λ(n)',
  });
}

/** `rows` are [k, r, x, y], and end with the row numbered `number`, counting from 1. */
export function euclidRowEquations(key: KeyNumbers, number: number, rows: Digits[][]): Equation[] {
  const name = (symbol: string, above = 0): string => subscripted(symbol, number - above);
  const values: Record<string, string> = { ...symbolsOf(key) };
  rows.forEach(([k, r, x, y], i) => {
    const above = rows.length - 1 - i;
    Object.assign(values, {
      k,
      [name('r', above)]: r,
      [name('x', above)]: x,
      [name('y', above)]: y,
    });
  });
  const formulas =
    number <= 2
      ? [`${name('r')} = ${name('x')} × φ(n) + ${name('y')} × e`]
      : ['r', 'x', 'y'].map((s) => `${name(s)} = ${name(s, 2)} − k × ${name(s, 1)}`);
  return formulas.map((formula) => ({ formula, values }));
}

/** One modular power: `result = base^exponent mod n`, each side with its symbol. */
export interface Power {
  key: KeyNumbers;
  base: [symbol: string, digits: Digits];
  exponent: 'e' | 'd';
  result: [symbol: string, digits: Digits];
}

export function powerEquation({ key, base, exponent, result }: Power): Equation {
  return {
    formula: `${result[0]} = ${base[0]}^${exponent} mod n`,
    values: { ...symbolsOf(key), ...Object.fromEntries([base, result]) },
  };
}

/** `rows` are [bit, squared, multiplied], and end with the row numbered `number`. */
export function powerRowEquations(
  { key, base }: Power,
  number: number,
  rows: Digits[][],
): Equation[] {
  const [bit, squared, multiplied] = rows[rows.length - 1];
  const above = rows[rows.length - 2];
  const [before, after] = [subscripted('r', number - 1), subscripted('r', number)];
  const values = {
    n: key.n,
    [base[0]]: base[1],
    [before]: above ? above[2] || above[1] : '1',
    [after]: multiplied || squared,
    u: squared,
  };
  const formulas =
    bit === '1'
      ? [`u = ${before}^2 mod n`, `${after} = (u × ${base[0]}) mod n`]
      : [`${after} = ${before}^2 mod n`];
  return formulas.map((formula) => ({ formula, values }));
}

export function crtEquations(
  key: KeyNumbers,
  c: Digits,
  { m1, m2, ...working }: CrtWorking<Digits>,
): Record<keyof CrtWorking<Digits>, Equation> {
  return withValues(
    { ...symbolsOf(key), ...working, c, 'm₁': m1, 'm₂': m2 },
    {
      dP: key.p === '2' ? 'dP = 1' : 'dP = d mod (p − 1)',
      dQ: key.q === '2' ? 'dQ = 1' : 'dQ = d mod (q − 1)',
      qInv: 'qInv = q^−1 mod p',
      m1: 'm₁ = c^dP mod p',
      m2: 'm₂ = c^dQ mod q',
      h: 'h = (qInv × (m₁ − m₂)) mod p',
      m: 'm = m₂ + h × q',
    },
  );
}

export function verifyEquations(key: KeyNumbers, { m, s, v }: Verification): Equation[] {
  return [
    powerEquation({ key, base: ['s', s], exponent: 'e', result: ['v', v] }),
    { formula: v === m ? 'm = v' : 'v ≠ m', values: { v, m } },
  ];
}
