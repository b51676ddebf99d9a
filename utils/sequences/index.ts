import type { SequenceName } from '@/types/sequences';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';

import { bell } from './bell';

export { bell };
export * from './sizes';

export const catalan = (n: number): Integer =>
  Z.div(Z.binomial(Z.fromNumber(2 * n), n), Z.fromNumber(n + 1));

/** The largest index that the Sequences tool takes. */
export const MAX_INDEX: Record<SequenceName, number> = {
  fibonacci: 1_000_000,
  catalan: 5_000,
  bell: 5_000,
  factorial: 1_000_000,
};

/** An index that the Sequences tool takes, as a number. Throws `indexOutOfRange`. */
export function sequenceIndex(name: SequenceName, index: Integer): number {
  const n = Z.toNumber(index);
  if (n < 0 || n > MAX_INDEX[name]) throw new CalcError('indexOutOfRange');
  return n;
}
