import fc from 'fast-check';

import * as Q from '@/utils/rational';

import * as M from './index';

const read = (text) => text.split(';').map((row) => row.trim().split(' ').map(Q.parse));
const write = (a) => a.map((row) => row.map(Q.toString).join(' ')).join('; ');
const identity = (n) => M.tabulate(n, n, (i, j) => (i === j ? Q.ONE : Q.ZERO));
const hilbert = (n) => M.tabulate(n, n, (i, j) => Q.parse(`1/${i + j + 1}`));

// Zeros are frequent, so that rows are swapped and columns are skipped.
const entries = fc.oneof(
  fc.constant(Q.ZERO),
  fc.tuple(fc.bigInt(-9n, 9n), fc.bigInt(1n, 6n)).map(([num, den]) => Q.of(num, den)),
);
const exactly = (item, length) => fc.array(item, { minLength: length, maxLength: length });
const matrices = (rows, columns) => exactly(exactly(entries, columns), rows);
const upTo = (max) => fc.noBias(fc.integer({ min: 1, max }));
const squares = (max) => upTo(max).chain((n) => matrices(n, n));
/** A product through a narrow middle has a low rank. */
const anyRank = fc
  .tuple(upTo(8), upTo(8), upTo(8))
  .chain(([m, k, n]) => fc.tuple(matrices(m, k), matrices(k, n)))
  .map(([a, b]) => M.multiply(a, b));

function laplace([top, ...rest]) {
  if (!top) return Q.ONE;
  const minor = (j) => laplace(rest.map((row) => row.filter((_, at) => at !== j)));
  return top.reduce((sum, x, j) => (j % 2 ? Q.sub : Q.add)(sum, Q.mul(x, minor(j))), Q.ZERO);
}

/** As it is done by hand, in fractions. */
function textbookRref(a) {
  const [done, waiting] = [[], [...a]];
  for (let j = 0; j < a[0].length; j++) {
    const at = waiting.findLastIndex((row) => !Q.isZero(row[j]));
    if (at < 0) continue;
    const unit = waiting.splice(at, 1)[0].map((x, _, row) => Q.div(x, row[j]));
    for (const rows of [done, waiting]) {
      rows.forEach((row, i) => (rows[i] = row.map((x, k) => Q.sub(x, Q.mul(row[j], unit[k])))));
    }
    done.push(unit);
  }
  return { rows: [...done, ...waiting], rank: done.length };
}

test('sums, products and transposes', () => {
  const [a, b] = [read('1 2 3; 4 5 1/2'), read('1/3 0 -3; 1 1 1/2')];
  expect(write(M.add(a, b))).toBe('4/3 2 0; 5 6 1');
  expect(write(M.subtract(a, b))).toBe('2/3 2 6; 3 4 0');
  expect(write(M.transpose(a))).toBe('1 4; 2 5; 3 1/2');
  expect(write(M.multiply(a, M.transpose(b)))).toBe('-26/3 9/2; -1/6 37/4');
});

test('the determinant agrees with expansion by minors', () => {
  fc.assert(fc.property(squares(6), (a) => void expect(M.determinant(a)).toEqual(laplace(a))));
});

test('the reduced form and the rank agree with elimination in fractions', () => {
  fc.assert(
    fc.property(anyRank, (a) => {
      expect({ rows: M.rref(a), rank: M.rank(a) }).toEqual(textbookRref(a));
    }),
    { numRuns: 300 },
  );
});

test('a square matrix has an inverse exactly when its rank is full', () => {
  fc.assert(
    fc.property(squares(8), (a) => {
      if (textbookRref(a).rank < a.length) expect(() => M.inverse(a)).toThrow('singularMatrix');
      else expect(M.multiply(a, M.inverse(a))).toEqual(identity(a.length));
    }),
  );
});

test('the 8 × 8 Hilbert matrix has its known determinant and inverse', () => {
  const inverse = M.inverse(hilbert(8));
  expect(Q.toString(M.determinant(hilbert(8)))).toBe('1/365356847125734485878112256000000');
  expect(write([inverse[0]])).toBe('64 -2016 20160 -92400 221760 -288288 192192 -51480');
  expect(Q.toString(inverse[5][5])).toBe('4249941696');
  expect(M.multiply(hilbert(8), inverse)).toEqual(identity(8));
});

test('a Vandermonde matrix of long entries has the product of differences as determinant', () => {
  const nodes = [2n, -3n, 5n, 7n, -11n, 13n].map((x) => x ** 150n + 1n);
  const a = M.tabulate(6, 6, (i, j) => Q.parse(String(nodes[i] ** BigInt(j))));
  const differences = nodes.flatMap((x, i) => nodes.slice(0, i).map((y) => x - y));
  expect(Q.toString(M.determinant(a))).toBe(String(differences.reduce((p, x) => p * x)));
  expect(write(M.multiply(M.inverse(a), a))).toBe(write(identity(6)));
});

test.each([
  ['add', '1 2', '1; 2'],
  ['subtract', '1 2', '1 2 3'],
  ['multiply', '1 2', '1 2'],
  ['determinant', '1 2', '0'],
  ['inverse', '1; 2', '0'],
])('%s refuses sizes that do not suit it', (name, a, b) => {
  expect(() => M[name](read(a), read(b))).toThrow('dimensionMismatch');
});
