import type { KeyField, KeyProblem } from '@/types/rsa';
import * as Z from '@/utils/integer';
import { stage } from '@/utils/meter';
import { nextPrime, testPrimality, type Random } from '@/utils/number-theory';

import { phiOf } from './rsa-key';

export const MAX_OWN_BITS = 4096;
/** Above this, finding a prime to suggest would hold up the answer. */
const SUGGEST_PRIME_BITS = 512;

type Problem = KeyProblem<Z.Integer>;

const TOO_LONG = Z.pow(2n, MAX_OWN_BITS);
const isTooLong = (x: Z.Integer): boolean => Z.compare(Z.abs(x), TOO_LONG) >= 0;

function primeAfter(x: Z.Integer, random: Random): Z.Integer | undefined {
  return Z.bitLength(x) <= SUGGEST_PRIME_BITS ? nextPrime(x, random) : undefined;
}

function primeProblem(x: Z.Integer, random: Random): Problem | undefined {
  if (isTooLong(x)) return { kind: 'tooLong' };
  const verdict = testPrimality(x, random);
  if (verdict.kind === 'prime' || verdict.kind === 'probablePrime') return undefined;
  if (verdict.kind === 'belowTwo') return verdict;
  return { ...verdict, suggestion: primeAfter(x, random) };
}

/** The valid exponent closest to e, the larger on a tie. φ − 1 is always one, for φ > 2. */
function nearestExponent(e: Z.Integer, phi: Z.Integer): Z.Integer {
  for (let gap = 0n; ; gap++) {
    const found = [Z.add(e, gap), Z.sub(e, gap)].find(
      (x) => Z.compare(x, 1n) > 0 && !isTooLong(x) && Z.gcd(x, phi) === 1n,
    );
    if (found !== undefined) return found;
  }
}

/** `phi` is unknown while p or q is wrong. */
function exponentProblem(e: Z.Integer, phi?: Z.Integer): Problem | undefined {
  if (isTooLong(e)) return { kind: 'tooLong' };
  if (phi === 2n) return { kind: 'noExponent' };
  if (Z.compare(e, 1n) <= 0) {
    return { kind: 'exponentTooSmall', suggestion: phi && nearestExponent(3n, phi) };
  }
  if (phi === undefined) return undefined;
  if (Z.compare(e, phi) >= 0) {
    return { kind: 'exponentTooLarge', phi, suggestion: nearestExponent(3n, phi) };
  }
  const gcd = Z.gcd(e, phi);
  if (gcd === 1n) return undefined;
  return { kind: 'sharedFactor', phi, gcd, suggestion: nearestExponent(e, phi) };
}

/** Every mistake that can be told from the fields given; those that could not be read are absent. */
export function keyProblems(
  { p, q, e }: Partial<Record<KeyField, Z.Integer>>,
  random: Random,
): Partial<Record<KeyField, Problem>> {
  const problems: Partial<Record<KeyField, Problem>> = {};
  if (p !== undefined) problems.p = stage(0, 0.5, () => primeProblem(p, random));
  if (q !== undefined) problems.q = stage(0.5, 1, () => primeProblem(q, random));
  let phi: Z.Integer | undefined;
  if (p !== undefined && q !== undefined && !problems.p && !problems.q) {
    if (Z.equals(p, q)) problems.q = { kind: 'samePrime', suggestion: primeAfter(q, random) };
    else phi = phiOf(p, q);
  }
  if (e !== undefined) problems.e = exponentProblem(e, phi);
  return problems;
}
