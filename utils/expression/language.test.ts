import { randomFillSync as random } from 'node:crypto';

import { CalcError } from '@/utils/errors';

import { evaluate, isExact, parse, rawText } from './index';

/** The raw digits, after "~" when they are approximate. */
function calculate(text, locale = 'en', angle = 'deg', maxDigits = undefined) {
  try {
    const value = evaluate(parse(text, locale).tree, { angle, random, maxDigits });
    return (isExact(value) ? '' : '~') + rawText(value, 10, 50);
  } catch (error) {
    if (error instanceof CalcError) return 'error';
    throw error;
  }
}

test.each([
  ['en', 'deg', '-3^2', '-9'],
  ['en', 'deg', '(-2)^10', '1024'],
  ['en', 'deg', '2^-1', '1/2'],
  ['en', 'deg', '2^3^2', '512'],
  ['en', 'deg', '6/2(1+2)', '9'],
  ['en', 'deg', '2^(2)!', '4'],
  ['en', 'deg', '4!!', '8'],
  ['en', 'deg', '0^0', '1'],
  ['en', 'deg', '-25 mod 4', '3'],
  ['en', 'deg', '25 mod -4', '-3'],
  ['en', 'deg', '9^30 mod 31', '1'],
  ['en', 'deg', '123^456789 mod 10', '3'],
  ['en', 'deg', '17^-1 mod 3120', '2753'],
  ['en', 'deg', '2^-1 mod 10', 'error'],
  ['en', 'deg', '−10.5+18.4', '79/10'],
  ['en', 'deg', '5−2', '3'],
  ['en', 'deg', '2⁻¹', '1/2'],
  ['en', 'deg', '2-1e1', '-8'],
  ['en', 'deg', '0xFF+0b1', '256'],
  ['en', 'deg', '1,234,567+1', '1234568'],
  ['en', 'deg', '1 000 000/8', '125000'],
  ['en', 'deg', '1 1/2', 'error'],
  ['en', 'deg', '1,9', 'error'],
  ['en', 'deg', '900÷10%', 'error'],
  ['en', 'deg', 'sqrt(2.25)-1.5', '0'],
  ['en', 'deg', 'sqrt(2^1024)-2^512', '0'],
  ['en', 'deg', '(-8)^(1/3)', '-2'],
  ['en', 'deg', 'sin(180)', '0'],
  ['en', 'deg', 'tan(90)', 'error'],
  ['en', 'rad', 'tan(π/2)', 'error'],
  ['en', 'deg', '2^0.333333333', '~1.25992104960376959031325437334655831497370837199101'],
  [
    'en',
    'deg',
    '(sqrt(10^100+1)-10^50)*10^50',
    '~0.50000000000000000000000000000000000000000000000000',
  ],
  ['en', 'deg', '2^2^2^2^2^2^2', 'error'],
  ['en', 'deg', '1/0', 'error'],
  ['en', 'deg', '(-1)!', 'error'],
  ['it', 'deg', '100-1,9', '981/10'],
  ['it', 'deg', '1.234+1', '1235'],
  ['it', 'deg', '34.2443+1.2', '354443/10000'],
  ['it', 'deg', 'gcd(12;18)', '6'],
  ['en', 'deg', 'floor(-7/2)', '-4'],
  ['en', 'deg', 'floor(7.5/0.5)', '15'],
  ['en', 'deg', 'floor(7/0)', 'error'],
  ['en', 'deg', 'floor(10/pi)', '3'],
  ['en', 'deg', 'sin(30)+log(1000)', '7/2'],
  ['en', 'deg', 'bell(10)+catalan(10)+fib(10)', '132826'],
  ['en', 'deg', 'totient(1001)+nextprime(13)+isprime(561)', '737'],
  ['en', 'deg', 'pi', '~3.14159265358979323846264338327950288419716939937511'],
  ['en', 'deg', 'e', '~2.71828182845904523536028747135266249775724709369996'],
  ['en', 'deg', 'ln(2)', '~0.69314718055994530941723212145817656807550013436026'],
  ['en', 'rad', 'sin(1)', '~0.84147098480789650665250232163029899962256306079837'],
])('%s, %s: %s is %s', (locale, angle, text, expected) => {
  expect(calculate(text, locale, angle)).toBe(expected);
});

test('a flat sum of 100,000 terms is ordinary, and nesting stops past 1,000 levels', () => {
  expect(calculate(Array(100_000).fill('7').join('+'))).toBe('700000');
  expect(calculate(`${'('.repeat(999)}7`)).toBe('7');
  expect(calculate(`${'('.repeat(1500)}7`)).toBe('error');
});
