import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { StepValue, type Equation, type Step, type Visibility } from '@/components/steps';
import { Column, Notice } from '@/components/ui';
import type { Exchange } from '@/types/diffie-hellman';
import type { JobOutput } from '@/types/jobs';
import { DEFAULT_ROUNDS } from '@/utils/number-theory';

type Name = keyof Exchange<unknown>;

/** p and g, a, b, A, B, each side's K, and why the two agree. */
export function exchangeSteps(
  { numbers, origin, drawn, weak }: JobOutput<'diffieHellman'>,
  t: TFunction,
): Step[] {
  const { aliceKey, bobKey } = numbers;
  const equation = (formula: string, K = aliceKey): Equation => ({
    formula,
    values: { ...numbers, K },
  });

  const value = (name: Name, visibility: Visibility): ReactElement => (
    <StepValue
      symbol={name.endsWith('Key') ? 'K' : name}
      digits={numbers[name]}
      visibility={visibility}
      testID={`dh-value-${name}`}
    />
  );

  const step = (name: Exclude<Name, 'p' | 'g'>, visibility: Visibility, shown: Equation): Step => ({
    title: t(`diffieHellman.step.${name}.title`),
    why: t(`diffieHellman.step.${name}.why`),
    visibility,
    equations: [shown],
    body: value(name, visibility),
  });

  function secret(name: 'a' | 'b'): Step {
    const made = step(name, 'secret', equation(`1 < ${name} < p − 1`));
    return drawn[name] ? { ...made, why: `${made.why} ${t('diffieHellman.step.drawn')}` } : made;
  }

  function sent(name: 'A' | 'B'): Step {
    const made = step(name, 'public', equation(`${name} = g^${name.toLowerCase()} mod p`));
    const body = (
      <Column $gap="sm">
        {made.body}
        {weak[name] && (
          <Notice
            icon="alert-outline"
            message={t('errors.weakPublicValue')}
            testID={`dh-weak-${name}`}
          />
        )}
      </Column>
    );
    return { ...made, body };
  }

  return [
    {
      title: t('diffieHellman.step.group.title'),
      why: `${t('diffieHellman.step.group.why')} ${t(`diffieHellman.step.group.${origin}`, { rounds: DEFAULT_ROUNDS })}`,
      visibility: 'public',
      equations: [equation('1 < g < p − 1')],
      body: (
        <Column $gap="sm">
          {value('p', 'public')}
          {value('g', 'public')}
        </Column>
      ),
    },
    secret('a'),
    secret('b'),
    sent('A'),
    sent('B'),
    step('aliceKey', 'secret', equation('K = B^a mod p')),
    step('bobKey', 'secret', equation('K = A^b mod p', bobKey)),
    {
      title: t('diffieHellman.step.agree.title'),
      why: t('diffieHellman.step.agree.why'),
      equations: [{ formula: 'K = g^(a·b) mod p', values: {} }],
      body: aliceKey === bobKey && (
        <Notice kind="success" message={t('diffieHellman.step.agree.same')} testID="dh-agree" />
      ),
    },
  ];
}
