import { useMemo, type ReactElement } from 'react';

import { Working } from '@/components/steps';
import { Disclosure, NumberTable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { KeyReport, PrimeName, SearchRecord } from '@/types/rsa';
import { DEFAULT_ROUNDS } from '@/utils/number-theory';

import { candidateRows } from './candidates';
import { SearchChart } from './SearchChart';

function Candidates({ search, testID }: { search: SearchRecord; testID: string }): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => candidateRows(search, t), [search, t]);
  return (
    <NumberTable
      label={t('rsa.search.table')}
      headings={[
        { title: '#', spokenTitle: t('rsa.table.row') },
        { title: t('rsa.search.ending') },
        { title: t('rsa.search.outcome'), align: 'left' },
      ]}
      rows={rows}
      markedRow={rows.length - 1}
      testID={testID}
    />
  );
}

/** Where a prime came from, and why it is believed prime. */
export function PrimeWorking({
  name,
  report,
}: {
  name: PrimeName;
  report: KeyReport;
}): ReactElement {
  const origin = report.origins[name];
  const { t } = useTranslation();
  const rounds = DEFAULT_ROUNDS;
  const testID = `rsa-search-${name}`;
  const bound = [
    t('rsa.search.bound', { rounds }),
    { formula: `4^−${rounds} < 10^−12`, values: {} },
  ];

  if (origin.kind !== 'searched') {
    const verdict = t(`rsa.search.${origin.kind}`, { name, rounds });
    return (
      <Disclosure keepCase title={t('rsa.search.checked', { name })} testID={testID}>
        <Working lines={origin.kind === 'proved' ? [verdict] : [verdict, ...bound]} />
      </Disclosure>
    );
  }

  const walk = {
    formula: `${name} = a + 2 × ${origin.factors.length - 1}`,
    values: { a: origin.start, [name]: report.numbers[name] },
  };
  return (
    <Disclosure keepCase title={t('rsa.search.working', { name })} testID={testID}>
      <Working lines={[t('rsa.search.method', { bits: report.bits[name] }), walk]} />
      <SearchChart search={origin} testID={testID} />
      <Working lines={bound} />
      <Candidates search={origin} testID={`${testID}-table`} />
    </Disclosure>
  );
}
