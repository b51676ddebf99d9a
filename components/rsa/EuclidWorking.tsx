import type { ReactElement } from 'react';

import { Working } from '@/components/steps';
import { Column, Disclosure, Rule } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { KeyReport } from '@/types/rsa';

import { euclidRowEquations, reportEquations } from './equations';
import { WorkedTable } from './WorkedTable';

const HEADINGS = ['k', 'r', 'x', 'y'].map((title) => ({ title }));
const INVARIANT = { formula: 'r = x × φ(n) + y × e', values: {} };

/** How d was found, and the other d that a book may give. */
export function EuclidWorking({ report }: { report: KeyReport }): ReactElement {
  const { t } = useTranslation();
  const { numbers, carmichael } = report;
  const { bezout, lift, lambda, dLambda } = reportEquations(report);
  const sign = report.bezout.y.startsWith('-') ? 'negative' : 'positive';
  const compared = carmichael.dLambda === numbers.d ? 'same' : 'smaller';
  return (
    <Column>
      <Disclosure keepCase title={t('rsa.euclid.working')} testID="rsa-euclid">
        <Working lines={[t('rsa.euclid.method'), INVARIANT]} />
        <WorkedTable
          label={t('rsa.euclid.working')}
          source={{ kind: 'euclid', modulus: numbers.phi, value: numbers.e }}
          headings={HEADINGS}
          firstRow={2}
          explain={(number, rows) => [
            number <= 2
              ? t('rsa.euclid.given')
              : t('rsa.euclid.quotient', { older: number - 2, newer: number - 1 }),
            ...euclidRowEquations(numbers, number, rows),
          ]}
          testID="rsa-euclid-table"
        />
        <Rule />
        <Working lines={[t('rsa.euclid.last'), bezout, t(`rsa.euclid.${sign}`), lift]} />
      </Disclosure>
      <Disclosure keepCase title={t('rsa.lambda.working')} testID="rsa-lambda">
        <Working lines={[t('rsa.lambda.note'), lambda, dLambda, t(`rsa.lambda.${compared}`)]} />
      </Disclosure>
    </Column>
  );
}
