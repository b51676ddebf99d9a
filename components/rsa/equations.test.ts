import { checkPrimeSync, randomFillSync } from 'node:crypto';

import { worked } from '@/components/steps/formula';
import { rsaHandlers } from '@/services/engine/jobs/rsa';
import { i18n } from '@/services/i18n';
import { shorten } from '@/utils/format/shorten';
import * as Z from '@/utils/integer';

import { candidateRows } from './candidates';
import {
  crtEquations,
  euclidRowEquations,
  keyEquations,
  powerEquation,
  powerRowEquations,
  reportEquations,
  verifyEquations,
} from './equations';
import { keySteps } from './key-steps';

const context = { random: randomFillSync, partial() {}, integer: ({ text }) => Z.parse(text) };
const run = (type, input) => rsaHandlers[type](input, context);
const own = (p, q, e) => run('rsaBuild', { p: { text: p }, q: { text: q }, e: { text: e } }).key;

// The oracle: each side of an equation as the screen writes it, worked out on plain bigints.
const mod = (a, m) => ((a % m) + m) % m;
const gcd = (a, b) => (b ? gcd(b, a % b) : a);
const lcm = (a, b) => (a * b) / gcd(a, b);
const inverse = (a, m) => (a === 1n ? 1n : (1n + m * (a - inverse(m % a, a))) / a);
function power(base, exponent, m) {
  if (exponent < 0n) return inverse(base % m, m);
  if (exponent === 0n) return 1n;
  return (power(base, exponent / 2n, m) ** 2n * (exponent % 2n ? base : 1n)) % m;
}
function valueOf(side) {
  const code = side
    .replace(/−/g, '-')
    .replace(/×/g, '*')
    .replace(/^(\d+)\^(-?\d+) mod (\d+)$/, 'power($1, $2, $3)')
    .replace(/^(.*) mod (.*)$/, 'mod($1, $2)')
    .replace('^', '**')
    .replace(/\d+/g, '$&n');
  return new Function('mod', 'gcd', 'lcm', 'power', `return ${code}`)(mod, gcd, lcm, power);
}

function expectTrue(equation) {
  const line = worked(equation, String);
  if (/[<≠]/.test(line)) {
    const sides = line.split(/ [<≠] /).map(valueOf);
    const holds = (side, i) => (line.includes('<') ? sides[i] < side : sides[i] !== side);
    expect([line, sides.slice(1).every(holds)]).toEqual([line, true]);
    return;
  }
  const sides = line.split(' = ');
  const numbers =
    sides[0] in equation.values ? [equation.values[sides[0]], ...sides.slice(1)] : sides;
  expect([line, new Set(numbers.map((side) => String(valueOf(side)))).size]).toEqual([line, 1]);
}

/** Calls `check` with each row in full, having matched it to the table's shortened row. */
function eachRow(source, check) {
  const table = run('rsaTable', source);
  table.forEach((shown, index) => {
    const rows = run('rsaRows', { ...source, index });
    expect(rows.at(-1).map(shorten)).toEqual(shown);
    check(index + 1, rows);
  });
  return run('rsaRows', { ...source, index: table.length - 1 }).at(-1);
}

describe.each([
  ['the textbook key', () => own('61', '53', '17')],
  ['the 1978 key', () => own('47', '59', '17')],
  ['a key with the prime 2', () => own('2', '23', '3')],
  [
    'a key with a long e',
    () => own(`${2n ** 107n - 1n}`, `${2n ** 127n - 1n}`, `${10n ** 50n + 151n}`),
  ],
  ['a random key', () => run('rsaGenerate', { bits: 256 })],
])('%s', (_, make) => {
  const report = make();
  const key = report.numbers;
  const encrypted = run('rsaEncrypt', { key, form: 'number', message: { text: '42' } });
  const [{ m, image: c, back }] = encrypted.result.blocks;

  it('has only true equations in its steps', () => {
    keySteps(report, i18n.t)
      .flatMap((step) => step.equations ?? [])
      .forEach(expectTrue);
    Object.values({ ...keyEquations(key), ...reportEquations(report) }).forEach(expectTrue);
    expect([report.check.remainder, back]).toEqual(['1', '42']);
  });

  it('has a Euclid table whose every row is true', () => {
    const last = eachRow({ kind: 'euclid', modulus: key.phi, value: key.e }, (number, rows) => {
      euclidRowEquations(key, number, rows).forEach(expectTrue);
      const [k, r, x, y] = rows.at(-1).map(BigInt);
      expect(`${x * BigInt(key.phi) + y * BigInt(key.e)}`).toBe(`${r}`);
      if (number > 2) expect(`${BigInt(rows[0][1]) / BigInt(rows[1][1])}`).toBe(`${k}`);
    });
    expect(last.slice(1)).toEqual(['1', report.bezout.x, report.bezout.y]);
  });

  it.each([
    { key, base: ['m', m], exponent: 'e', result: ['c', c] },
    { key, base: ['c', c], exponent: 'd', result: ['m', back] },
  ])('has a trace for $exponent whose every row is true', (step) => {
    expectTrue(powerEquation(step));
    let bits = '';
    const source = {
      kind: 'power',
      base: step.base[1],
      exponent: key[step.exponent],
      modulus: key.n,
    };
    const last = eachRow(source, (number, rows) => {
      powerRowEquations(step, number, rows).forEach(expectTrue);
      bits += rows.at(-1)[0];
    });
    expect([bits, last[2]]).toEqual([BigInt(source.exponent).toString(2), step.result[1]]);
  });

  it('decrypts by the remainder theorem in true equations', () => {
    const working = run('rsaCrt', { key, c });
    Object.values(crtEquations(key, c, working)).forEach(expectTrue);
    expect(working.m).toBe(m);
  });

  it.each([
    ['Hi 🔑', 'valid'],
    ['Ho 🔑', 'differs'],
  ])('verifies a signature against %j as %s', (text, verdict) => {
    const { blocks } = run('rsaSign', { key, form: 'text', message: { text: 'Hi 🔑' } }).result;
    const signature = { text: blocks.map(({ image }) => image).join(' ') };
    const { result } = run('rsaVerify', { key, form: 'text', message: { text }, signature });
    expect(result.verdict).toBe(verdict);
    verifyEquations(key, result).forEach(expectTrue);
  });
});

it('lists a true outcome for every candidate of a search', () => {
  const { origins, numbers } = run('rsaGenerate', { bits: 256 });
  const rows = candidateRows(origins.p, i18n.t);
  const witnesses = [...origins.p.witnesses];
  rows.forEach(([ending, outcome], i) => {
    const candidate = BigInt(origins.p.start) + 2n * BigInt(i);
    const [kind, number] = outcome.split(' ');
    expect(ending).toBe(`…${String(candidate).slice(-5)}`);
    expect(checkPrimeSync(candidate)).toBe(kind === 'prime');
    if (kind === 'factor') expect(Number(candidate % BigInt(number))).toBe(0);
    if (kind === 'prime') expect(String(candidate)).toBe(numbers.p);
    if (kind !== 'witness') return;
    const witness = witnesses.shift();
    expect(shorten(witness)).toBe(number);
    const half = power(BigInt(witness), candidate / 2n, candidate);
    expect(half === 1n || half === candidate - 1n).toBe(false);
  });
  expect([rows.at(-1)[1], witnesses]).toEqual(['prime', []]);
});

describe('messages', () => {
  const key = own('61', '53', '17').numbers;

  it.each([
    ['number', '3233', 'notBelowN'],
    ['number', '-1', 'negative'],
    ['text', '', 'empty'],
    ['text', 'é'.repeat(251), 'textTooLong'],
  ])('refuses the %s %#, never reducing it', (form, text, kind) => {
    expect(run('rsaEncrypt', { key, form, message: { text } })).toEqual({
      problem: { field: 'message', kind },
    });
  });

  it('does not accept a signature for the start of a longer message', () => {
    const signature = { text: `${65n ** 2753n % 3233n}` };
    const verify = (text) => run('rsaVerify', { key, form: 'text', message: { text }, signature });
    expect([verify('A'), verify('AB')].map(({ result }) => result.verdict)).toEqual([
      'valid',
      'wrongLength',
    ]);
  });
});
