import { spend } from '@/utils/meter';

import { add, mod, mul, sub } from './arithmetic';
import { gcd } from './gcd';
import { fromBigInt, type Integer } from './integer';
import { Montgomery, suitsMontgomery } from './montgomery';
import { mulModCost } from './power-mod';
import { withWorkspace } from './runtime';

const UNITS_A_CALL = 1_000_000;

/** The inner loop of Brent's rho: y ← y² + c modulo n, in a representation of its own. */
export interface RhoWalk {
  /** Sets the anchor x to the current y. */
  anchor(): void;
  /** Takes `steps` steps. */
  skip(steps: number): void;
  /** Takes `steps` steps and returns gcd(n, product of every x − y on the way). */
  probe(steps: number): Integer;
  /** Moves y back to where the last `probe` began. */
  rewind(): void;
}

/** Returns y after `steps` steps and, if x is given, the product of the differences from it. */
type Advance<T> = (y: T, steps: number, x?: T) => [y: T, product: Integer];

function walk<T>(n: Integer, start: T, advance: Advance<T>): RhoWalk {
  let x = start;
  let y = start;
  let saved = start;
  return {
    anchor: () => void (x = y),
    skip: (steps) => void ([y] = advance(y, steps)),
    rewind: () => void (y = saved),
    probe(steps) {
      const [next, product] = advance(y, steps, x);
      saved = y;
      y = next;
      return gcd(product, n);
    },
  };
}

function montgomeryWalk(n: Integer, c: number): RhoWalk {
  const ring = new Montgomery(n);
  const one = ring.digitsOf(1n);
  const chunk = Math.ceil(UNITS_A_CALL / ring.cost);
  return walk(n, ring.digitsOf(2n), (from, steps, anchor) => {
    const [to, product] = withWorkspace((space) => {
      ring.open(space);
      const [x, y, spare] = [anchor, from, undefined].map((residue) => ring.place(space, residue));
      const total = ring.place(space, one);
      for (let left = steps; left > 0; left -= chunk) {
        const count = Math.min(left, chunk);
        spend(2 * count * ring.cost);
        space.kernels.rhoSteps(count, c, x, y, anchor ? total : 0, spare);
      }
      return [ring.take(space, y), ring.take(space, total)];
    });
    return [to, fromBigInt(ring.numberIn(product))];
  });
}

function plainWalk(n: Integer, c: bigint): RhoWalk {
  const cost = 2 * mulModCost(n);
  return walk<Integer>(n, 2n, (y, steps, x) => {
    let product: Integer = 1n;
    for (let i = 0; i < steps; i++) {
      spend(cost);
      y = mod(add(mul(y, y), c), n);
      if (x !== undefined) product = mod(mul(product, sub(x, y)), n);
    }
    return [y, product];
  });
}

/** For odd n > 3; each `seed` from 1 to 1,000 gives another walk. */
export function rhoWalk(n: Integer, seed: number): RhoWalk {
  return suitsMontgomery(n) ? montgomeryWalk(n, seed) : plainWalk(n, BigInt(seed));
}
