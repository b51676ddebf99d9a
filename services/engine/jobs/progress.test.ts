import { tabulate } from '@/utils/matrix';

import { runFresh, typed } from './run.test-support';

const cells = tabulate(8, 8, (i, j) => `${i + 2}^${300 + j}/(${j + 3}^${200 + i}+1)`);
const matrix = (operation) => ({ ...typed(''), operation, operands: [cells, cells], places: 5 });
const primality = (n) => ({ action: 'millerRabin', n: typed(n), rounds: typed('1') });
const group = { p: typed('2^2203-1'), g: typed('500!/499!'), a: typed(''), b: typed('') };

test.each([
  ['a round on a short prime', 'numberTheory', primality('2^521-1')],
  ['a round on a long prime', 'numberTheory', primality('469!-1')],
  ['a round that is all squarings', 'numberTheory', primality('2^1024+1')],
  ['a path from a factorial', 'collatz', { start: typed('3000!') }],
  ['a path with a late peak', 'collatz', { start: typed('2^30000-1') }],
  ['a key exchange', 'diffieHellman', group],
  ['a matrix product', 'matrix', matrix('multiply')],
  ['a determinant', 'matrix', matrix('determinant')],
  ['an inverse', 'matrix', matrix('inverse')],
])('the progress of %s rises to the end and never falls', (_, type, input) => {
  const fractions = [];
  const { state } = runFresh(type, input, { progress: (fraction) => fractions.push(fraction) });
  expect(state).toBe('done');
  expect(fractions.filter((fraction, at) => fraction < fractions[at - 1])).toEqual([]);
  expect(fractions.at(-1)).toBeGreaterThan(0.9);
});
