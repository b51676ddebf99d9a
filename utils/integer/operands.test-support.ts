import fc from 'fast-check';

/** A reproducible bigint of exactly `bits` bits. */
export function seededBits(bits: number, seed: number): bigint {
  const words = new Uint32Array(Math.ceil(bits / 32));
  let state = (Math.imul(seed, 0x9e3779b1) ^ 0x5bd1e995) | 1;
  for (let i = 0; i < words.length; i++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    words[i] = state;
  }
  const random = BigInt(`0x0${Buffer.from(words.buffer).toString('hex')}`);
  return bits === 0 ? 0n : BigInt.asUintN(bits, random) | (1n << BigInt(bits - 1));
}

function tenTo(digits: number): bigint {
  return BigInt(`1${'0'.repeat(digits)}`);
}

/** Random digits, and the runs of zeros and nines that stress carries and estimates. */
const SHAPES: ((bits: number, seed: number) => bigint)[] = [
  seededBits,
  seededBits,
  seededBits,
  (bits, seed) => (1n << BigInt(bits)) - BigInt(seed % 3),
  (bits, seed) => tenTo(Math.floor(bits * 0.301)) - BigInt(seed % 2),
  (bits, seed) => seededBits(bits >> 1, seed) << BigInt(bits >> 1),
  (bits, seed) => seededBits(bits >> 1, seed) * tenTo(Math.floor(bits * 0.15)),
  (bits, seed) => tenTo(Math.floor(bits * 0.301)) + seededBits(bits >> 2, seed),
];

/** Non-negative bigints of about `min` to `max` bits, spread evenly over the logarithm. */
export function naturals(min: number, max: number): fc.Arbitrary<bigint> {
  const draw = fc.noBias(fc.tuple(fc.nat(10_000), fc.nat(SHAPES.length - 1), fc.nat()));
  return fc
    .noShrink(draw)
    .map(([size, shape, seed]) =>
      SHAPES[shape](Math.round(min * (max / min) ** (size / 10_000)), seed),
    );
}

export function integers(min: number, max: number): fc.Arbitrary<bigint> {
  return fc.tuple(naturals(min, max), fc.boolean()).map(([x, negative]) => (negative ? -x : x));
}
