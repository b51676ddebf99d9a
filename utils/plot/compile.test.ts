import { randomFillSync as random } from 'node:crypto';

import { evaluate, FUNCTIONS, parse, rawText } from '@/utils/expression';
import * as Q from '@/utils/rational';

import { compile, translateFunction } from './compile';
import { readingAt } from './trace';

const curve = (text, locale = 'en') => compile(text, locale, random);

function failure(text) {
  try {
    return curve(text);
  } catch (error) {
    return error.failure;
  }
}

function calculator(text, x) {
  const { tree } = parse(text, 'en', { variables: ['x'] });
  try {
    const value = evaluate(tree, { angle: 'rad', random, variables: { x: Q.parse(String(x)) } });
    return Q.toNumber(Q.parse(rawText(value, 10, 40)));
  } catch (error) {
    if (!['outOfDomain', 'divisionByZero'].includes(error.failure.code)) throw error;
    return NaN;
  }
}

const WHOLE_ONLY =
  'gcd lcm isqrt powmod invmod binomial fib catalan bell totient isprime nextprime'.split(' ');
const call = (name, argument) => `${name}(${Array(FUNCTIONS[name]).fill(argument)})`;
const XS = [-8, -3.5, -2.5, -1, -0.5, 0, 0.25, 0.5, 1, 1.5, 2, 2.5, 49];

test.each([
  ...Object.keys(FUNCTIONS)
    .filter((name) => !WHOLE_ONLY.includes(name))
    .map((name) => call(name, 'x')),
  ...['x mod 3', 'x mod -3', '5 mod x', 'x^2 mod 3', '-x^2', '1/x', 'floor(x/49)', 'atan(1/x)'],
  ...['x^(1/3)', 'x^(2/3)', 'x^0.2', 'x^(-1/3)', 'x^1.5', 'x^-2', 'x^0', 'x^pi', 'sqrt(x)^0'],
  ...['2^x', '0^x', 'abs(x)^x', 'e^x', '√x', '∛x', 'x²', 'x/3!+fib(10)', 'exp(-100)x', 'sqrt(2)x'],
])('%s agrees with the Calculator', (text) => {
  const { at } = curve(text);
  for (const x of XS) {
    const expected = calculator(text, x);
    if (Number.isNaN(expected)) expect([x, at(x)]).toEqual([x, NaN]);
    else expect(Math.abs(at(x) - expected)).toBeLessThanOrEqual(1e-13 * Math.abs(expected) + 1e-40);
  }
});

test.each([...WHOLE_ONLY.map((name) => call(name, 'x')), 'x!', 'x!!'])(
  '%s has no curve',
  (text) => {
    expect(failure(text).code).toBe('hasNoCurve');
  },
);

test.each([
  ['y = 2x+1', 'en', 7],
  ['f(x)=2X+1', 'en', 7],
  [' Y1 = x(x-1) + 1', 'en', 7],
  ['g( x ) := 2·x + 1 =', 'en', 7],
  ['ｙ＝２ｘ＋１', 'en', 7],
  ['y = f(x) = 2x+1', 'en', 7],
  ['𝑓(𝑥) = 𝑥² − 2', 'en', 7],
  ['0x+10x', 'en', 30],
  ['xx', 'en', 9],
  ['2e^0x', 'en', 6],
  ['1,5x', 'it', 4.5],
])('“%s” is read in %s', (text, locale, atThree) => {
  expect(curve(text, locale).at(3)).toBe(atThree);
});

test.each([
  ['1.0001^1000x', 2.210330785206],
  ['x/1.0001^1000', 1.809683883866],
  ['x^(1.0001^1000)', 2.151235387451],
  ['(1+0.05/365)^3650*x', 3.297329627531],
])('%s is plotted, though its constant is a very long fraction', (text, atTwo) => {
  expect(curve(text).at(2)).toBeCloseTo(atTwo, 10);
});

test.each([
  ['y = 1.125x+1,000', '1,125x+1000'],
  ['gcd(12,180)x', 'gcd(12;180)x'],
  ['y = sin(x)', 'y = sin(x)'],
  ['0.5+*x', '0.5+*x'],
])('“%s” is “%s” in Italian', (english, italian) => {
  expect(translateFunction(english, 'en', 'it')).toBe(italian);
});

test('a surprising reading is shown', () => {
  expect(curve('y = 1/2x').reading).toBe('(1/2)×x');
});

test.each([
  ['y = 3+*x', { code: 'unexpectedToken', position: 6 }],
  ['x = 3', { code: 'unexpectedToken', position: 2 }],
  ['x+t', { code: 'unknownName', position: 2 }],
  ['y =', { code: 'emptyExpression' }],
  ['x/0', { code: 'divisionByZero', position: 1 }],
  ['x+ln(0)', { code: 'outOfDomain', position: 2 }],
  ['x+ans', { code: 'noAnswer', position: 2 }],
  ['x+1e999', { code: 'beyondPlot', position: 2 }],
  ['x+1e-999', { code: 'beyondPlot', position: 2 }],
  ['x+9^9^9', { code: 'beyondPlot', position: 3 }],
  ['x+totient(2^256+1)', { code: 'tooMuchWork', position: 2 }],
  ['x+'.repeat(250) + 'x', { code: 'functionTooLong' }],
])('“%.20s” is refused', (text, expected) => {
  expect(failure(text)).toEqual(expected);
});

test.each([
  ['x^2', 1.1, { y: 1.21, exact: true }],
  ['1/x', 3, { y: 0.3333333333, exact: false }],
  ['sin(pi x)', 1, { y: 0, exact: true }],
  ['floor(100x)', 0.29, { y: 29, exact: true }],
  ['tan(pi x)', 0.5, { y: NaN, exact: false }],
  ['(1-cos(x))/x^2', 1e-8, { y: 0.5, exact: false }],
  ['exp(x)', 100_000, { y: Infinity, exact: false }],
])('%s is traced at %d', (text, x, reading) => {
  expect(readingAt(curve(text), x, random)).toEqual(reading);
});
