import fc from 'fast-check';

import { sieveWindow } from './sieve';
import { smallPrimes } from './small-primes';

test('one sieve strikes exactly the p for which p or (p − 1)/2 has a small factor', () => {
  const primes = smallPrimes(1000).subarray(2);
  fc.assert(
    fc.property(fc.bigInt(10n ** 6n, 2n ** 200n), (k) => {
      const expected = Array.from({ length: 100 }, (_, i) => {
        const p = 24n * (k + BigInt(i)) + 23n;
        return primes.find((prime) => (p * (p / 2n)) % BigInt(prime) === 0n) ?? 0;
      });
      expect([...sieveWindow(24n * k + 23n, 24, 100, primes, [0, 1])]).toEqual(expected);
    }),
    { numRuns: 20 },
  );
});
