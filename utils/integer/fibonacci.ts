import { spend } from '@/utils/meter';

import { add, mul, sub } from './arithmetic';
import { checkSize, type Integer } from './integer';

const LOG_GOLDEN_RATIO = Math.log10((1 + Math.sqrt(5)) / 2);
/** F(78) is the last that a double holds. */
const DOUBLES_UP_TO = 78;

/** F(n) and F(n − 1), by two squarings for each bit of n. */
function pair(n: number): [Integer, Integer] {
  if (n <= DOUBLES_UP_TO) {
    let [current, previous] = [0, 1];
    for (let i = 0; i < n; i++) {
      current += previous;
      previous = current - previous;
    }
    return [BigInt(current), BigInt(previous)];
  }
  const k = n >> 1;
  const [a, b] = pair(k).map((x) => mul(x, x));
  spend(n);
  // F(2k + 1) = 4·F(k)² − F(k − 1)² + 2·(−1)^k, and F(2k − 1) = F(k)² + F(k − 1)²
  const above = add(sub(mul(a, 4n), b), k % 2 === 0 ? 2n : -2n);
  const below = add(a, b);
  const middle = sub(above, below);
  return n % 2 === 0 ? [middle, below] : [above, middle];
}

/** For n ≥ 0. */
export function fibonacci(n: number): Integer {
  if (n <= DOUBLES_UP_TO) return pair(n)[0];
  checkSize(n * LOG_GOLDEN_RATIO - 1);
  const k = n >> 1;
  const [a, b] = pair(k);
  // The last step needs one of the pair, which is one product.
  if (n % 2 === 0) return mul(a, add(a, add(b, b)));
  const twice = add(a, a);
  return add(mul(add(twice, b), sub(twice, b)), k % 2 === 0 ? 2n : -2n);
}
