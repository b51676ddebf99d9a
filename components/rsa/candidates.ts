import type { TFunction } from 'i18next';

import type { SearchRecord } from '@/types/rsa';
import { ELLIPSIS } from '@/utils/format';
import { shorten } from '@/utils/format/shorten';

const ENDING = 5;

/** The last digits of each candidate, and what became of it. */
export function candidateRows(
  { start, factors, witnesses }: SearchRecord,
  t: TFunction,
): string[][] {
  const first = Number(start.slice(-ENDING));
  let tested = 0;
  return factors.map((factor, i) => {
    const ending =
      ELLIPSIS +
      String(first + 2 * i)
        .padStart(ENDING, '0')
        .slice(-ENDING);
    if (factor) return [ending, `${t('rsa.search.factor')} ${factor}`];
    const witness = witnesses[tested++];
    return [
      ending,
      witness ? `${t('rsa.search.witness')} ${shorten(witness)}` : t('rsa.search.prime'),
    ];
  });
}
