/** log10 of sequence terms, known before they are computed. Infinity where a double overflows. */

export function log10Factorial(n: number): number {
  if (n < 2) return 0;
  if (n === Infinity) return n;
  return (n * (Math.log(n) - 1) + Math.log(2 * Math.PI * n) / 2 + 1 / (12 * n)) * Math.LOG10E;
}

export function log10DoubleFactorial(n: number): number {
  const parity = n % 2 === 0 ? Math.PI / 2 : 2 / Math.PI;
  return n < 2 ? 0 : log10Factorial(n) / 2 + Math.log10(parity * n) / 4;
}

export const log10Fibonacci = (n: number): number =>
  n * Math.log10((1 + Math.sqrt(5)) / 2) - Math.log10(5) / 2;

/** For k ≤ n/2. Takes log10 n, since n itself may be past the range of a double. */
export function log10Binomial(log10n: number, k: number): number {
  if (k === 0 || k > 1e15) return k;
  if (log10n > 12) return k * log10n - log10Factorial(k);
  const n = Math.round(10 ** log10n);
  return log10Factorial(n) - log10Factorial(k) - log10Factorial(n - k);
}

export const log10Catalan = (n: number): number =>
  n > 1e15 ? n : log10Factorial(2 * n) - log10Factorial(n) - log10Factorial(n + 1);

/** By the saddle point r, where r·e^r = n. */
export function log10Bell(n: number): number {
  if (n < 3 || n > 1e15) return n < 3 ? 0 : n;
  let r = Math.log(n);
  for (let step = 0; step < 8; step++) r = (r * (1 + Math.log(n / r))) / (1 + r);
  return (n * (r + 1 / r - 1) - 1 - Math.log(1 + r) / 2) * Math.LOG10E;
}
