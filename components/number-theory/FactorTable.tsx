import type { ReactElement } from 'react';

import { useNumberStyle } from '@/components/number';
import { Column, Table, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Factor } from '@/types/number-theory';
import { formatCount, LONGEST_PRIME } from '@/utils/format';

import { primeText } from './words';

/** Every prime with its exponent. There may be 78,498 or more, so rows are written on demand. */
export function FactorTable({ factors }: { factors: Factor[] }): ReactElement {
  const { t } = useTranslation();
  const style = useNumberStyle();
  const cells = ([prime, exponent]: Factor): string[] => [
    primeText(prime, style),
    formatCount(exponent, style.locale),
  ];
  const widest = factors.reduce<Factor>(
    ([longest, highest], [prime, exponent]) => [
      prime.length <= LONGEST_PRIME ? prime : longest,
      Math.max(highest, exponent),
    ],
    factors[0],
  );
  const samples = [cells(widest), cells(factors[factors.length - 1])];
  const columns = [t('numberTheory.prime'), t('numberTheory.exponent')].map((title, at) => ({
    title,
    characters: Math.max(title.length, ...samples.map((row) => row[at].length)),
  }));
  return (
    <Column $gap="xs">
      <Text variant="label" tone="muted">
        {t('numberTheory.primeCount', { primes: factors.length })}
      </Text>
      <Table
        label={t('numberTheory.factors')}
        columns={columns}
        rowCount={factors.length}
        row={(index) => cells(factors[index])}
        testID="factor-table"
      />
    </Column>
  );
}
