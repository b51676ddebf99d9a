import fc from 'fast-check';

import { blocksToText, bytesToBlocks, splitBlockList, utf8 } from '.';

it.each([
  ['Hi', 3233n, [72n, 105n]],
  ['Hi', 65537n, [18537n]],
  ['Hi', 65535n, [72n, 105n]],
  ['Hi', 33n, [4n, 8n, 6n, 9n]],
  ['H', 10n, [1n, 0n, 2n, 0n]],
  ['é', 2n ** 64n, [0xc3a9n]],
  ['\0\0A', 2n ** 64n, [0n, 0n, 65n]],
])('writes %j below %s', (text, n, blocks) => {
  expect(bytesToBlocks(utf8(text), n)).toEqual(blocks);
});

it('brings any text back through blocks below any n', () => {
  const piece = fc.oneof(fc.constantFrom('\0', '\uFEFF', '%', '👩‍🔬'), fc.string({ unit: 'binary' }));
  const modulus = fc
    .integer({ min: 4, max: 70 })
    .chain((bits) => fc.bigInt(10n, 1n << BigInt(bits)));
  fc.assert(
    fc.property(fc.array(piece), modulus, (pieces, n) => {
      const blocks = bytesToBlocks(utf8(pieces.join('')), n);
      expect(blocks.every((block) => block < n)).toBe(true);
      expect(blocksToText(blocks, n)).toBe(pieces.join(''));
    }),
    { numRuns: 500 },
  );
});

it.each([
  [[0xffn], 3233n],
  [[0xc3n], 3233n],
  [[4n], 33n],
  [[4n, 20n], 33n],
])('finds no text in %s below %s', (blocks, n) => {
  expect(blocksToText(blocks, n)).toBeUndefined();
});

it.each([
  ['3000 3179', ['3000', '3179']],
  ['[3000, 3179,28]\n', ['3000', '3179', '28']],
  ['3,000; 3,179', ['3,000', '3,179']],
])('splits the list %j', (text, numbers) =>
  expect(splitBlockList(text).map((n) => n.text)).toEqual(numbers),
);
