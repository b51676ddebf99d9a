import { getDiffieHellman } from 'node:crypto';

import type { TypedExpression } from '@/types/calculator-jobs';
import type { JobInput, JobType } from '@/types/jobs';
import type { Cells, MatrixOperation } from '@/types/matrix';
import type { NumberTheoryAction } from '@/types/number-theory';
import type { SequenceName } from '@/types/sequences';
import { tabulate } from '@/utils/matrix/cells';

import { evaluation, type AnyJob } from './jobs';

function typed<Field extends string>(texts: Record<Field, string>) {
  const entries = Object.entries<string>(texts).map(([field, text]) => [field, evaluation(text)]);
  return Object.fromEntries(entries) as Record<Field, TypedExpression>;
}

const asked = (action: NumberTheoryAction, ...numbers: string[]) =>
  numbers.map((n) => ({ action, ...typed({ n, rounds: '2' }) }));

const terms = (index: string, ...names: SequenceName[]) =>
  names.map((name) => ({ name, ...typed({ index }) }));

const worked = (cells: Cells, ...operations: MatrixOperation[]) =>
  operations.map((operation) => ({ ...evaluation(''), operation, operands: [cells, cells] }));

const HILBERT = tabulate(8, 8, (i, j) => `1/${i + j + 1}`);
const LONG_ENTRIES = tabulate(8, 8, (i, j) => `(${i + 2}^${990 + j}+1)/(${j + 2}^${990 + i}-1)`);
const MODP_2048 = `0x${getDiffieHellman('modp14').getPrime('hex')}`;
const key = { p: '61', q: '53', n: '3233', phi: '3120', e: '17', d: '2753' };
const rates = { EUR: '1', USD: '1.0312', JPY: '161.07' };

/**
 * Inputs for each tool's jobs. The `small` ones must finish on the app's own thread. The `large`
 * ones need the engine, and pass both phones' BigInt caps where the tool's limits allow it.
 */
const INPUTS: {
  [T in Exclude<JobType, 'evaluate' | 'digits'>]: { small?: JobInput<T>[]; large?: JobInput<T>[] };
} = {
  numberTheory: {
    small: [
      ...asked('factorize', '0', '1', '-1001', '100!', '2^32+1', '6*(2^89-1)', '2^900'),
      ...asked('totient', '1001', '10^30'),
      ...asked('millerRabin', '561', '997', '2^64+1', '2^127-1'),
    ],
    large: [
      ...asked('factorize', '6^450000*1009', '2^67-1', '1000000007*(2^521-1)', '(10^29+319)^40'),
      ...asked('totient', '10^400000'),
      ...asked('millerRabin', '2^2203-1', '2^4096+1'),
    ],
  },
  sequence: {
    small: terms('100', 'fibonacci', 'catalan', 'bell', 'factorial'),
    large: [...terms('10^6', 'fibonacci', 'factorial'), ...terms('5000', 'catalan', 'bell')],
  },
  collatz: {
    small: ['0', '1', '27', '2^64-1', '2^300+2^250'].map((start) => typed({ start })),
    large: ['2^1000-1', '2^1100000-1'].map((start) => typed({ start })),
  },
  matrix: {
    small: [
      ...worked(HILBERT, 'add', 'subtract', 'multiply', 'transpose'),
      ...worked(HILBERT, 'determinant', 'inverse', 'rank', 'rref'),
    ],
    large: worked(LONG_ENTRIES, 'multiply', 'determinant', 'inverse'),
  },
  diffieHellman: {
    small: ['23', '561', '2^89-1'].map((p) => typed({ p, g: '5', a: '6', b: '' })),
    large: [typed({ p: MODP_2048, g: '2', a: '', b: '' })],
  },
  safePrimeGroup: { large: [{ bits: 512 }] },
  compoundInterest: {
    small: [typed({ principal: '$1,000', rate: '5%', compounds: '12', years: '10' })],
    large: [typed({ principal: '10^18', rate: '99.9', compounds: '10^6', years: '99.5' })],
  },
  loan: {
    small: [typed({ principal: '427,500', rate: '3.875', months: '360' })],
    large: [typed({ principal: '10^18', rate: `3.${'7'.repeat(30)}`, months: '1200' })],
  },
  convertUnit: {
    small: [{ ...typed({ value: '-40/3' }), from: 'celsius', to: 'fahrenheit' }],
    large: [{ ...typed({ value: '7^23500' }), from: 'inch', to: 'mile' }],
  },
  convertCurrency: {
    small: [{ ...typed({ value: '$1,234.50' }), from: 'USD', to: 'JPY', rates }],
    large: [{ ...typed({ value: '7^23500' }), from: 'EUR', to: 'USD', rates }],
  },
  rsaGenerate: { large: [{ bits: 2048 }] },
  rsaBuild: {
    small: ['53', '55', '2^89-1'].map((q) => typed({ p: '61', q, e: '19' })),
    large: [typed({ p: '2^2203-1', q: '2^3217-1', e: '65537' })],
  },
  rsaBreak: { large: [{ n: String(2n ** 67n - 1n), e: '65537' }] },
  rsaEncrypt: { small: [{ key, form: 'text', ...typed({ message: 'Così 🔑' }) }] },
  rsaDecrypt: { small: [{ key, form: 'number', ...typed({ cipher: '2790' }) }] },
  rsaSign: { small: [{ key, form: 'number', ...typed({ message: '65' }) }] },
  rsaVerify: { small: [{ key, form: 'text', ...typed({ message: 'AA', signature: '588, 588' }) }] },
  rsaCrt: { small: [{ key, c: '2790' }] },
  rsaTable: { small: [{ kind: 'euclid', modulus: key.phi, value: key.e }] },
  rsaRows: { small: [{ kind: 'power', base: '65', exponent: key.d, modulus: key.n, index: 5 }] },
};

/** Within Hermes' cap, but their long divisions would hold up the screen. */
export const SLOW_ON_HERMES: AnyJob[] = [
  { type: 'numberTheory', input: asked('millerRabin', '10^2999+1')[0] },
  { type: 'numberTheory', input: asked('factorize', '1000!')[0] },
  {
    type: 'matrix',
    input: worked(
      tabulate(8, 8, (i, j) => `${i * 8 + j + 2}^200`),
      'determinant',
    )[0],
  },
];

export const toolJobs = (size: 'small' | 'large'): AnyJob[] =>
  Object.entries(INPUTS).flatMap(([type, inputs]) =>
    (inputs[size] ?? []).map((input) => ({ type: type as JobType, input })),
  );
