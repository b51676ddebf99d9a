import { fromBigInt } from './integer';
import { Montgomery } from './montgomery';
import { seededBits } from './operands.test-support';
import { withWorkspace } from './runtime';

/** Every digit of this width is as far from zero as a balanced digit can be. */
const extreme = (bits, width) =>
  BigInt.asUintN(bits, BigInt(`0b${'0'.padEnd(width, '1').repeat(Math.ceil(bits / width))}`));

/** Both sides of each change of method, of digit width and of digit count. */
const LENGTHS = [
  ...Array.from({ length: 330 }, (_, i) => i + 3),
  ...[512, 1024, 1025, 1448, 1449, 1600, 1601, 2048, 5809, 5810, 19_900],
];

test('products and squares are right for every kind of modulus, on extreme digits too', () => {
  for (const bits of LENGTHS) {
    const top = 1n << BigInt(bits - 1);
    const shapes = [
      0n,
      top - 1n,
      seededBits(bits - 1, bits),
      ...[22, 23, 24, 29].map((width) => extreme(bits - 1, width)),
    ];
    for (const shape of shapes) {
      const n = top | shape | 1n;
      const ring = new Montgomery(fromBigInt(n));
      const unit = ring.numberIn(ring.enter(1n));
      const wrong = withWorkspace((space) => {
        ring.open(space);
        const read = (at) => ring.numberIn(ring.take(space, at));
        const [a, b] = [shape, shape].map((x) => ring.place(space, ring.digitsOf(x | 1n)));
        return [a, b, a, a].filter((factor) => {
          const product = read(a) * read(factor);
          space.kernels.montgomeryMultiply(a, a, factor);
          return (read(a) * unit - product) % n !== 0n;
        });
      });
      expect([bits, wrong]).toEqual([bits, []]);
    }
  }
});
