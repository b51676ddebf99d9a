import crypto, { checkPrimeSync } from 'node:crypto';

import * as Z from '@/utils/integer';
import { seededRandom } from '@/utils/number-theory/random.test-support';

import { breakKey, buildKey, carmichael, crtPower, generateKey, keyProblems } from '.';

const random = seededRandom();
const bytesOf = (x, length = Math.ceil(Z.bitLength(x) / 8)) =>
  Buffer.from(Z.toString(x, 16).padStart(2 * length, '0'), 'hex');

function opensslKey(key) {
  const { dP, dQ, qInv } = crtPower(0n, key);
  const numbers = { n: key.n, e: key.e, d: key.d, p: key.p, q: key.q, dp: dP, dq: dQ, qi: qInv };
  const jwk = Object.entries(numbers).map(([name, x]) => [name, bytesOf(x).toString('base64url')]);
  return {
    key: crypto.createPrivateKey({
      format: 'jwk',
      key: { kty: 'RSA', ...Object.fromEntries(jwk) },
    }),
    padding: crypto.constants.RSA_NO_PADDING,
  };
}

/** A source whose first search of a 256-bit key begins at `start`. */
function startingAt(start) {
  let used = false;
  return (bytes) => {
    if (used) random(bytes);
    else bytes.set(bytesOf((start % 2n ** 126n) / 2n, bytes.length));
    used = true;
  };
}

describe('worked examples', () => {
  it.each([
    [61n, 53n, 17n, 2753n, 413n, 65n, 2790n],
    [47n, 59n, 17n, 157n, 157n, 920n, 948n],
  ])('p = %s, q = %s', (p, q, e, d, dLambda, m, c) => {
    const key = buildKey(p, q, e);
    expect([key.d, carmichael(key).dLambda]).toEqual([d, dLambda]);
    expect([Z.powMod(m, e, key.n), crtPower(c, key).m]).toEqual([c, m]);
  });
});

describe('generateKey', () => {
  it.each([256, 512, 1024, 2048])('makes a %i-bit key that OpenSSL agrees with', (bits) => {
    const { key } = generateKey(bits, random);
    expect([key.p, key.q, key.n].map(Z.bitLength)).toEqual([bits / 2, bits / 2, bits]);
    expect([checkPrimeSync(key.p), checkPrimeSync(key.q)]).toEqual([true, true]);
    expect([key.e, (key.e * key.d) % ((key.p - 1n) * (key.q - 1n))]).toEqual([65537n, 1n]);

    const theirs = opensslKey(key);
    const block = (x) => bytesOf(x, bits / 8);
    for (const m of [65n, key.n / 3n, key.p * 5n]) {
      const c = Z.powMod(m, key.e, key.n);
      expect(crypto.publicEncrypt(theirs, block(m))).toEqual(block(c));
      expect(crypto.privateDecrypt(theirs, block(c))).toEqual(block(m));
      expect(crypto.privateEncrypt(theirs, block(m))).toEqual(block(crtPower(m, key).m));
      expect([Z.powMod(c, key.d, key.n), crtPower(c, key).m]).toEqual([m, m]);
    }
  });

  it('gives two hundred keys of exactly the size asked for', () => {
    const moduli = Array.from({ length: 200 }, () => generateKey(256, random).key.n);
    expect(new Set(moduli.map(Z.bitLength))).toEqual(new Set([256]));
    expect(new Set(moduli).size).toBe(200);
  });

  it('draws new primes, and says so, when e divides φ(n)', () => {
    let p = ((7n << 125n) / 131074n) * 131074n + 1n;
    while (!checkPrimeSync(p)) p += 131074n;
    const { key, discardedPairs } = generateKey(256, startingAt(p));
    expect(discardedPairs).toBeGreaterThanOrEqual(1);
    expect((key.e * key.d) % key.phi).toBe(1n);
  });

  it('starts again when the search runs past the size', () => {
    expect(Z.bitLength(generateKey(256, startingAt(2n ** 128n - 1n)).key.p)).toBe(128);
  });
});

describe('crtPower', () => {
  it.each([
    [2n, 5n, 3n],
    [11n, 2n, 7n],
    [3n, 11n, 7n],
    [61n, 53n, 17n],
  ])('undoes every message under p = %s, q = %s, multiples of p and q included', (p, q, e) => {
    const key = buildKey(p, q, e);
    for (let m = 0n; m < key.n; m++) expect(crtPower(m ** e % key.n, key).m).toBe(m);
  });
});

describe('keyProblems', () => {
  it.each([
    [61n, 53n, 17n, {}],
    [57n, 53n, 17n, { p: { kind: 'hasFactor', factor: 3n, suggestion: 59n } }],
    [1n, -7n, 17n, { p: { kind: 'belowTwo' }, q: { kind: 'belowTwo' } }],
    [61n, 61n, 17n, { q: { kind: 'samePrime', suggestion: 67n } }],
    [61n, 53n, 1n, { e: { kind: 'exponentTooSmall', suggestion: 7n } }],
    [61n, 53n, 3120n, { e: { kind: 'exponentTooLarge', phi: 3120n, suggestion: 7n } }],
    [61n, 53n, 13n, { e: { kind: 'sharedFactor', phi: 3120n, gcd: 13n, suggestion: 11n } }],
    [61n, 53n, 15n, { e: { kind: 'sharedFactor', phi: 3120n, gcd: 15n, suggestion: 17n } }],
    [61n, 53n, 2n, { e: { kind: 'sharedFactor', phi: 3120n, gcd: 2n, suggestion: 7n } }],
    [2n, 3n, 5n, { e: { kind: 'noExponent' } }],
    [undefined, 53n, 0n, { e: { kind: 'exponentTooSmall' } }],
  ])('of %s, %s, %s', (p, q, e, problems) => {
    expect(keyProblems({ p, q, e }, random)).toEqual(problems);
  });

  it('names a witness when there is no small factor', () => {
    expect(keyProblems({ p: 2n ** 67n - 1n }, random).p.kind).toBe('hasWitness');
  });

  it('takes 4096 bits and no more', () => {
    const limit = Z.pow(2n, 4096);
    const { p, q } = keyProblems({ p: limit, q: Z.sub(limit, 1n) }, random);
    expect([p.kind, q.kind]).toEqual(['tooLong', 'hasFactor']);
  });
});

it('breaks a key from n and e alone', () => {
  const { key } = generateKey(64, random);
  expect(breakKey(key.n, key.e, random).d).toBe(key.d);
  expect(breakKey(3233n, 17n, random)).toMatchObject({ p: 53n, q: 61n, d: 2753n });
});
