import type { Exchange } from '@/types/diffie-hellman';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import { stage, withProgress } from '@/utils/meter';
import {
  DEFAULT_ROUNDS,
  isProbablePrime,
  randomBetween,
  safePrime,
  type Random,
} from '@/utils/number-theory';

/** The size of the largest standard groups. */
const MAX_MODULUS_BITS = 8192;
/** The primality test's share of the work: twenty powers to the exchange's four. */
const TEST_SHARE = 0.85;

type Group = Record<'p' | 'g', Z.Integer>;
type Given = Group & Partial<Record<'a' | 'b', Z.Integer>>;

/** 1 < x < p − 1 */
const isInside = (x: Z.Integer, p: Z.Integer): boolean =>
  Z.compare(x, 1n) > 0 && Z.compare(x, Z.sub(p, 1n)) < 0;

/** Like the standard groups: a safe prime, and g = 2 of prime order (p − 1)/2. */
export function generateGroup(
  bits: number,
  random: Random,
  onTest?: (tested: number) => void,
): Group {
  return { p: safePrime(bits, random, onTest), g: 2n };
}

function requirePrime(p: Z.Integer, random: Random, rounds: number): void {
  if (!isProbablePrime(p, random, rounds)) throw new CalcError('modulusComposite', { field: 'p' });
}

/** g need not be a primitive root. All rounds but one come last, so that no refusal waits for them. */
function check(given: Given, random: Random): void {
  const { p, g } = given;
  if (Z.compare(p, 5n) < 0) throw new CalcError('modulusTooSmall', { field: 'p' });
  if (Z.bitLength(p) > MAX_MODULUS_BITS) throw new CalcError('modulusTooLong', { field: 'p' });
  withProgress(() => {
    requirePrime(p, random, 1);
    if (!isInside(g, p)) throw new CalcError('generatorOutOfRange', { field: 'g' });
    for (const field of ['a', 'b'] as const) {
      if (!isInside(given[field] ?? 2n, p)) throw new CalcError('secretOutOfRange', { field });
    }
  });
  requirePrime(p, random, DEFAULT_ROUNDS - 1);
}

/** A public value of 1 or p − 1 makes the key ±1, and one of g makes it the other side's. */
export const givesKeyAway = (sent: Z.Integer, { p, g }: Group): boolean =>
  !isInside(sent, p) || Z.equals(sent, g);

/**
 * One side's secret, drawn if it is not given, and public value. Drawing ends, because the secret
 * p − 2 gives the inverse of g, which does not give the key away.
 */
function side(
  group: Group,
  given: Z.Integer | undefined,
  random: Random,
): [secret: Z.Integer, sent: Z.Integer] {
  for (;;) {
    const secret = given ?? randomBetween(2n, Z.sub(group.p, 2n), random);
    const sent = Z.powMod(group.g, secret, group.p);
    if (given !== undefined || !givesKeyAway(sent, group)) return [secret, sent];
  }
}

/** Checks the numbers and plays both sides. A failure names the number at fault as its field. */
export function exchangeKeys(given: Given, random: Random): Exchange<Z.Integer> {
  const { p, g } = given;
  stage(0, TEST_SHARE, () => check(given, random));
  const [[a, A], [b, B]] = withProgress(() =>
    [given.a, given.b].map((x) => side(given, x, random)),
  );
  const aliceKey = withProgress(() => Z.powMod(B, a, p));
  const bobKey = stage(TEST_SHARE, 1, () => Z.powMod(A, b, p));
  return { p, g, a, b, A, B, aliceKey, bobKey };
}
