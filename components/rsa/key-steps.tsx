import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';

import { StepValue, Working, type Equation, type Step } from '@/components/steps';
import { Column, Disclosure, Notice } from '@/components/ui';
import type { KeyName, KeyReport, PrimeName } from '@/types/rsa';

import { keyEquations, reportEquations } from './equations';
import { EuclidWorking } from './EuclidWorking';
import { KeyPair } from './KeyPair';
import { PrimeWorking } from './PrimeWorking';

/** p, q, n, φ(n), e, d, the check and the key pair. */
export function keySteps(report: KeyReport, t: TFunction): Step[] {
  const { numbers, bits, check, discardedPairs, origins } = report;
  const equations = { ...keyEquations(numbers), ...reportEquations(report) };

  const working = (
    name: 'n' | 'phi' | 'e' | 'check',
    lines: (string | Equation)[],
  ): ReactElement => (
    <Disclosure keepCase title={t(`rsa.step.${name}.working`)} testID={`rsa-working-${name}`}>
      <Working lines={lines} />
    </Disclosure>
  );

  function step(name: KeyName, formulas: Equation[], details: ReactNode): Step {
    const visibility = name === 'n' || name === 'e' ? 'public' : 'secret';
    return {
      title: t(`rsa.step.${name}.title`),
      why: t(`rsa.step.${name}.why`),
      visibility,
      equations: formulas,
      body: (
        <Column>
          <StepValue
            symbol={name === 'phi' ? 'φ(n)' : name}
            digits={numbers[name]}
            visibility={visibility}
            testID={`rsa-value-${name}`}
            copyTestID={`rsa-copy-${name}`}
          />
          {details}
        </Column>
      ),
    };
  }

  const primeRange = (name: PrimeName): Equation[] =>
    origins[name].kind === 'searched'
      ? [{ formula: `2^${bits[name] - 1} < ${name} < 2^${bits[name]}`, values: numbers }]
      : [];

  return [
    step('p', primeRange('p'), <PrimeWorking name="p" report={report} />),
    step('q', [...primeRange('q'), equations.distinct], <PrimeWorking name="q" report={report} />),
    step('n', [equations.n], working('n', [t('rsa.step.n.size', bits)])),
    step('phi', [equations.phi], working('phi', [t('rsa.step.phi.count'), equations.count])),
    step(
      'e',
      [equations.range, equations.coprime],
      <>
        {working('e', [t('rsa.step.e.usual')])}
        {discardedPairs > 0 && (
          <Notice message={t('rsa.step.e.redrawn', { count: discardedPairs })} />
        )}
      </>,
    ),
    step('d', [equations.d], <EuclidWorking report={report} />),
    {
      title: t('rsa.step.check.title', check),
      why: t('rsa.step.check.why'),
      equations: [equations.check],
      body: working('check', [t('rsa.step.check.division'), equations.product, equations.division]),
    },
    {
      title: t('rsa.step.keys.title'),
      why: t('rsa.step.keys.why'),
      body: <KeyPair numbers={numbers} />,
    },
  ];
}
