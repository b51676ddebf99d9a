import type { CrtWorking } from '@/types/rsa';
import * as Z from '@/utils/integer';

import type { RsaKey } from './rsa-key';

/**
 * d mod (prime − 1). For the prime 2 that is 0, and c^0 would be 1 even for an even c, so the
 * equivalent exponent 1 stands in.
 */
const reduceExponent = (d: Z.Integer, prime: Z.Integer): Z.Integer =>
  prime === 2n ? 1n : Z.mod(d, Z.sub(prime, 1n));

/** m = c^d mod n by the Chinese remainder theorem in Garner's form, with its working. */
export function crtPower(
  c: Z.Integer,
  { p, q, d }: Pick<RsaKey, 'p' | 'q' | 'd'>,
): CrtWorking<Z.Integer> {
  const dP = reduceExponent(d, p);
  const dQ = reduceExponent(d, q);
  const qInv = Z.invMod(q, p);
  const m1 = Z.powMod(c, dP, p);
  const m2 = Z.powMod(c, dQ, q);
  const h = Z.mod(Z.mul(qInv, Z.sub(m1, m2)), p);
  return { dP, dQ, qInv, m1, m2, h, m: Z.add(m2, Z.mul(h, q)) };
}
