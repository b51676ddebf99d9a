import type { Exchange } from '@/types/diffie-hellman';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import { stage, withProgress } from '@/utils/meter';
import { isProbablePrime, randomBetween, safePrime, type Random } from '@/utils/number-theory';

/** The size of the largest standard groups. */
const MAX_MODULUS_BITS = 8192;
/** The primality test's share of the work: twenty powers to the exchange's four. */
const TEST_SHARE = 0.85;

type Group = Record<'p' | 'g', Z.Integer>;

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

/** g need not be a primitive root. */
function checkGroup({ p, g }: Group, random: Random): void {
  if (Z.compare(p, 5n) < 0) throw new CalcError('modulusTooSmall', { field: 'p' });
  if (Z.bitLength(p) > MAX_MODULUS_BITS) throw new CalcError('modulusTooLong', { field: 'p' });
  if (!isProbablePrime(p, random)) throw new CalcError('modulusComposite', { field: 'p' });
  if (!isInside(g, p)) throw new CalcError('generatorOutOfRange', { field: 'g' });
}

/**
 * One side's secret, drawn if it is not given, and public value. A public value of 1 or p − 1
 * makes the key ±1, and one of g makes it the other side's public value. Drawing ends, because
 * the secret p − 2 gives the inverse of g, which is none of those.
 */
function side(
  { p, g }: Group,
  field: 'a' | 'b',
  given: Z.Integer | undefined,
  random: Random,
): [secret: Z.Integer, sent: Z.Integer] {
  for (;;) {
    const secret = given ?? randomBetween(2n, Z.sub(p, 2n), random);
    if (!isInside(secret, p)) throw new CalcError('secretOutOfRange', { field });
    const sent = Z.powMod(g, secret, p);
    if (isInside(sent, p) && !Z.equals(sent, g)) return [secret, sent];
    if (given !== undefined) throw new CalcError('weakPublicValue', { field });
  }
}

/** Checks the numbers and plays both sides. A failure names the number at fault as its field. */
export function exchangeKeys(
  given: Group & Partial<Record<'a' | 'b', Z.Integer>>,
  random: Random,
): Exchange<Z.Integer> {
  const { p, g } = given;
  stage(0, TEST_SHARE, () => checkGroup(given, random));
  return withProgress(() => {
    const [a, A] = side(given, 'a', given.a, random);
    const [b, B] = side(given, 'b', given.b, random);
    return { p, g, a, b, A, B, aliceKey: Z.powMod(B, a, p), bobKey: Z.powMod(A, b, p) };
  });
}
