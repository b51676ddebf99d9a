import { init } from 'gmp-wasm';

import * as Z from '@/utils/integer';

import { bell, catalan, log10Bell, log10Catalan, log10Factorial, log10Fibonacci } from '.';

/** Bell's triangle, which takes only additions: each row starts with a Bell number. */
function bellNumbers(last, add, one) {
  const numbers = [one];
  for (let row = [one]; numbers.length <= last; numbers.push(row[0])) {
    const next = [row[row.length - 1]];
    for (const above of row) next.push(add(above, next[next.length - 1]));
    row = next;
  }
  return numbers;
}

test('Bell numbers agree with the triangle', () => {
  const expected = bellNumbers(1000, (a, b) => a + b, 1n);
  expect(expected.slice(0, 8)).toEqual([1n, 1n, 2n, 5n, 15n, 52n, 203n, 877n]);
  for (const n of [...Array(150).keys(), 399, 1000]) expect(Z.toBigInt(bell(n))).toBe(expected[n]);
});

test('Bell(5000) has 12,544 digits, and the last fifteen are the triangle’s', () => {
  const digits = Z.toString(bell(5000));
  expect(digits).toHaveLength(12_544);
  const last = bellNumbers(5000, (a, b) => (a + b < 1e15 ? a + b : a + b - 1e15), 1)[5000];
  expect(Number(digits.slice(-15))).toBe(last);
});

test('Catalan numbers agree with C(n + 1) = C(n)·(4n + 2)/(n + 2)', () => {
  for (let n = 0n, expected = 1n; n <= 5000n; expected = (expected * (4n * n + 2n)) / (n++ + 2n)) {
    if (n < 150n || n % 625n === 0n) expect(Z.toBigInt(catalan(Number(n)))).toBe(expected);
  }
});

test.each([
  ['mpz_fib_ui', Z.fibonacci, [0, 1, 2, 78, 79, 1000, 99_999, 1_000_000]],
  ['mpz_fac_ui', Z.factorial, [0, 1, 2, 400, 401, 20_000]],
])('terms agree with GMP’s %s', async (name, term, indices) => {
  const { binding } = await init();
  const expected = binding.mpz_t();
  binding.mpz_init(expected);
  for (const n of indices) {
    binding[name](expected, n);
    expect(Z.toString(term(n)) === binding.mpz_to_string(expected, 10)).toBe(true);
  }
});

test.each([
  ['Fibonacci', Z.fibonacci, log10Fibonacci],
  ['factorial', Z.factorial, log10Factorial],
  ['Catalan', catalan, log10Catalan],
  ['Bell', bell, log10Bell],
])('the size of a %s term is foreseen', (_, term, foresee) => {
  for (const n of [10, 100, 1000]) expect(foresee(n)).toBeCloseTo(Z.log10(term(n)), 1);
});
