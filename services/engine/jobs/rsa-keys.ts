import type {
  FieldProblem,
  KeyField,
  KeyNumbers,
  KeyProblem,
  KeyReport,
  PrimeName,
  PrimeOrigin,
  SearchOutline,
  SearchRecord,
} from '@/types/rsa';
import {
  BREAKABLE_PRIME_BITS,
  breakKey,
  buildKey,
  carmichael,
  generateKey,
  keyProblems,
  type PrimeSearch,
  type RsaKey,
} from '@/utils/crypto';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import { PROVED_BELOW, sieveLimit, TRIAL_DIVISION_LIMIT } from '@/utils/number-theory';

import type { Handlers } from './context';
import { toDigits } from './rsa-digits';

const FIELDS = ['p', 'q', 'e'] as const;

const numbersOf = ({ p, q, n, phi, e, d }: RsaKey): KeyNumbers => toDigits({ p, q, n, phi, e, d });

function reportOn(key: RsaKey, origins: KeyReport['origins'], discardedPairs = 0): KeyReport {
  const { r, x, y } = key.euclid[key.euclid.length - 1];
  const product = Z.mul(key.e, key.d);
  const [multiple, remainder] = Z.divMod(product, key.phi);
  const smaller = Z.compare(key.p, key.q) < 0 ? key.p : key.q;
  return {
    numbers: numbersOf(key),
    bits: { p: Z.bitLength(key.p), q: Z.bitLength(key.q), n: Z.bitLength(key.n) },
    origins,
    discardedPairs,
    bezout: toDigits({ gcd: r, x, y }),
    check: toDigits({ product, multiple, remainder }),
    carmichael: toDigits(carmichael(key)),
    attack: {
      feasible: Z.bitLength(smaller) <= BREAKABLE_PRIME_BITS,
      rhoStepsLog10: Z.log10(smaller) / 2,
    },
  };
}

/** Enough to draw a search that is still going on. */
function outline({ fates }: PrimeSearch, bits: number): SearchOutline {
  return {
    sieveLimit: sieveLimit(bits),
    factors: fates.map((fate) => (fate !== 'prime' && 'factor' in fate ? fate.factor : 0)),
    found: fates[fates.length - 1] === 'prime',
  };
}

function recordOf(search: PrimeSearch, bits: number): SearchRecord {
  return {
    ...outline(search, bits),
    kind: 'searched',
    start: Z.toString(search.start),
    witnesses: search.fates.flatMap((fate) =>
      fate !== 'prime' && 'witness' in fate ? [Z.toString(fate.witness)] : [],
    ),
  };
}

const typedOrigin = (prime: Z.Integer): PrimeOrigin => ({
  kind: Z.toNumber(prime) < PROVED_BELOW ? 'proved' : 'tested',
});

function writeProblem({ kind, ...numbers }: KeyProblem<Z.Integer>): FieldProblem {
  const given = Object.entries(numbers).filter(([, x]) => x !== undefined);
  return { kind, ...toDigits(Object.fromEntries(given)) } as FieldProblem;
}

export const keyHandlers: Handlers<'rsaGenerate' | 'rsaBuild' | 'rsaBreak'> = {
  rsaGenerate({ bits }, { random, partial }) {
    let sofar: Partial<Record<PrimeName, SearchOutline>> = {};
    const { key, searches, discardedPairs } = generateKey(bits, random, (name, search) => {
      sofar = { p: sofar.p, [name]: outline(search, bits / 2) };
      partial(sofar);
    });
    const origins = { p: recordOf(searches.p, bits / 2), q: recordOf(searches.q, bits / 2) };
    return reportOn(key, origins, discardedPairs);
  },

  rsaBuild(typed, context) {
    const values: Partial<Record<KeyField, Z.Integer>> = {};
    const problems: Partial<Record<KeyField, FieldProblem>> = {};
    for (const field of FIELDS) {
      try {
        values[field] = context.integer(typed[field], field);
      } catch (error) {
        if (!(error instanceof CalcError)) throw error;
        problems[field] = { kind: 'unreadable', failure: error.failure };
      }
    }
    const found = keyProblems(values, context.random);
    for (const field of FIELDS) if (found[field]) problems[field] = writeProblem(found[field]);

    const { p, q, e } = values;
    if (!p || !q || !e || Object.keys(problems).length) return { problems };
    return { problems, key: reportOn(buildKey(p, q, e), { p: typedOrigin(p), q: typedOrigin(q) }) };
  },

  rsaBreak({ n, e }, { random }) {
    const key = breakKey(Z.parse(n), Z.parse(e), random);
    const method = Z.toNumber(key.p) <= TRIAL_DIVISION_LIMIT ? 'trialDivision' : 'rho';
    return { numbers: numbersOf(key), method };
  },
};
