/**
 * Pollard's rho in Brent's form (1980). The walk y ← y² + c repeats modulo an unknown prime p
 * after about √p steps, and then p divides the difference of two of its points. Differences are
 * multiplied together so that one gcd serves a whole batch.
 */
import * as Z from '@/utils/integer';

const BATCH = 2048;

/** Hears about how many digits a prime has that the walk is now long enough to find. */
type OnReach = (digits: number) => void;

/** A divisor above 1; n itself when every prime closed its cycle at the same step. */
function walkToCycle(n: Z.Integer, seed: number, onReach: OnReach): Z.Integer {
  const walk = Z.rhoWalk(n, seed);
  for (let length = 1; ; length *= 2) {
    if (length >= BATCH) onReach(Math.round(2 * Math.log10(2 * length)));
    walk.anchor();
    walk.skip(length);
    for (let done = 0; done < length; done += BATCH) {
      let divisor = walk.probe(Math.min(BATCH, length));
      if (Z.equals(divisor, n)) {
        walk.rewind();
        do divisor = walk.probe(1);
        while (divisor === 1n);
      }
      if (divisor !== 1n) return divisor;
    }
  }
}

/** A proper divisor of an odd composite n that is no perfect power. */
export function rhoDivisor(n: Z.Integer, onReach: OnReach): Z.Integer {
  for (let seed = 1; ; seed++) {
    const divisor = walkToCycle(n, seed, onReach);
    if (!Z.equals(divisor, n)) return divisor;
  }
}
