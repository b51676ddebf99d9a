import type { ReactElement } from 'react';

import { StepValue, Working, type Visibility } from '@/components/steps';
import { Column, Disclosure } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { Derived } from './Derived';
import { crtEquations, powerRowEquations, type Power } from './equations';
import { WorkedTable } from './WorkedTable';

function Trace({ power, testID }: { power: Power; testID: string }): ReactElement {
  const { t } = useTranslation();
  const { key, exponent } = power;
  const [base, digits] = power.base;
  return (
    <Disclosure keepCase title={t('rsa.trace.working')} testID={testID}>
      <Working lines={[t('rsa.trace.method', { base, exponent })]} />
      <WorkedTable
        key={digits}
        label={t('rsa.trace.working')}
        source={{ kind: 'power', base: digits, exponent: key[exponent], modulus: key.n }}
        headings={[
          { title: t('rsa.trace.bit') },
          { title: t('rsa.trace.squared') },
          { title: `× ${base}`, spokenTitle: t('rsa.trace.multiplied', { base }) },
        ]}
        firstRow={1}
        explain={(number, rows) => [
          t(rows[rows.length - 1][0] === '1' ? 'rsa.trace.one' : 'rsa.trace.zero'),
          ...powerRowEquations(power, number, rows),
        ]}
        testID={`${testID}-table`}
      />
    </Disclosure>
  );
}

function Crt({ power: { key, base } }: { power: Power }): ReactElement {
  const { t } = useTranslation();
  const c = base[1];
  const aboutTwo = key.p === '2' || key.q === '2' ? [t('rsa.crt.two')] : [];
  return (
    <Disclosure keepCase title={t('rsa.crt.working')} testID="rsa-crt">
      <Derived key={c} type="rsaCrt" input={{ key, c }}>
        {(working) => {
          const { dP, dQ, qInv, m1, m2, h, m } = crtEquations(key, c, working);
          const prepared = [t('rsa.crt.prepare'), dP, dQ, qInv, ...aboutTwo];
          return (
            <Working lines={[...prepared, t('rsa.crt.halves'), m1, m2, t('rsa.crt.join'), h, m]} />
          );
        }}
      </Derived>
    </Disclosure>
  );
}

/** The result of a modular power, with its trace and, for a decryption, the faster way. */
export function PowerResult({
  power,
  visibility,
}: {
  power: Power;
  visibility: Visibility;
}): ReactElement {
  const [symbol, digits] = power.result;
  return (
    <Column>
      <StepValue
        {...{ symbol, digits, visibility }}
        testID={`rsa-value-${symbol}`}
        copyTestID={`rsa-copy-${symbol}`}
      />
      <Trace power={power} testID={`rsa-trace-${symbol}`} />
      {power.base[0] === 'c' && <Crt power={power} />}
    </Column>
  );
}
