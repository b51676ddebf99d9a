import { checkPrimeSync, getDiffieHellman } from 'node:crypto';

import * as Z from '@/utils/integer';
import { seededRandom } from '@/utils/number-theory/random.test-support';

import { exchangeKeys, generateGroup, givesKeyAway } from '.';

const random = seededRandom();
const big = (bytes) => BigInt(`0x${bytes.toString('hex')}`);

function failureOf(given) {
  try {
    exchangeKeys({ p: 23n, g: 5n, a: 6n, b: 15n, ...given }, random);
  } catch (error) {
    return error.failure;
  }
}

test('the textbook exchange', () => {
  const exchange = exchangeKeys({ p: 23n, g: 5n, a: 6n, b: 15n }, random);
  expect(exchange).toMatchObject({ A: 8n, B: 19n, aliceKey: 2n, bobKey: 2n });
});

test.each(['modp14', 'modp15'])(
  'agrees with OpenSSL in %s, where 2 is no primitive root',
  (name) => {
    const alice = getDiffieHellman(name);
    const A = big(alice.generateKeys());
    const [p, a] = [alice.getPrime(), alice.getPrivateKey()].map(Z.fromBytes);
    const ours = exchangeKeys({ p, g: 2n, a }, random);
    const key = big(
      alice.computeSecret(Buffer.from(Z.toString(ours.B, 16).padStart(768, '0'), 'hex')),
    );
    expect([ours.A, ours.aliceKey, ours.bobKey].map(Z.toBigInt)).toEqual([A, key, key]);
  },
);

test.each([
  ['p', -7n, 'modulusTooSmall'],
  ['p', 3n, 'modulusTooSmall'],
  ['p', 561n, 'modulusComposite'],
  ['p', 3825123056546413051n, 'modulusComposite'],
  ['g', 1n, 'generatorOutOfRange'],
  ['g', 22n, 'generatorOutOfRange'],
  ['a', 0n, 'secretOutOfRange'],
  ['a', 1n, 'secretOutOfRange'],
  ['b', 22n, 'secretOutOfRange'],
])('%s = %s is refused: %s', (field, value, code) => {
  expect(failureOf({ [field]: value })).toEqual({ code, field });
});

test.each([
  [5n, 11n, 22n],
  [2n, 11n, 1n],
  [2n, 12n, 2n],
])('%s^%s mod 23 is %s, which is worked through but gives the key away', (g, a, sent) => {
  const exchange = exchangeKeys({ p: 23n, g, a, b: 15n }, random);
  expect(exchange).toMatchObject({ A: sent, aliceKey: sent ** 15n % 23n });
  expect([exchange.A, exchange.B].map((x) => givesKeyAway(x, exchange))).toEqual([true, false]);
});

test('a bad g is refused after one round on p, not twenty', () => {
  const draws = jest.fn(random);
  expect(() => exchangeKeys({ p: 2n ** 521n - 1n, g: 1n }, draws)).toThrow('generatorOutOfRange');
  expect(draws).toHaveBeenCalledTimes(1);
});

test('p has at most 8,192 bits', () => {
  expect(failureOf({ p: Z.pow(2n, 8192) }).code).toBe('modulusTooLong');
  expect(failureOf({ p: Z.sub(Z.pow(2n, 8192), 1n) }).code).toBe('modulusComposite');
});

test('every small group has secrets to draw, and they are never weak', () => {
  for (const p of [5n, 7n, 11n, 13n, 17n, 31n]) {
    for (let g = 2n; g < p - 1n; g++) {
      const { a, b, A, B, aliceKey, bobKey } = exchangeKeys({ p, g }, random);
      const key = g ** (a * b) % p;
      expect([aliceKey, bobKey]).toEqual([key, key]);
      expect([1n, g, p - 1n].filter((weak) => weak === A || weak === B)).toEqual([]);
    }
  }
});

test.each([
  [16, 200],
  [64, 10],
  [256, 2],
])('a group of %i bits has a safe prime, and g of prime order', (bits, times) => {
  for (let i = 0; i < times; i++) {
    const { p, g } = generateGroup(bits, random);
    expect(p.toString(2)).toHaveLength(bits);
    expect(checkPrimeSync(p) && checkPrimeSync(p / 2n)).toBe(true);
    expect(Z.powMod(g, p / 2n, p)).toBe(1n);
  }
});
