import type { ReactElement } from 'react';

import { JobState, useJob } from '@/components/engine';
import { Steps, StepValue, Working, type Equation } from '@/components/steps';
import { Button, Notice, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { useLocale } from '@/services/settings';
import type { KeyReport } from '@/types/rsa';
import { formatDuration } from '@/utils/format';

import { keyEquations } from './equations';

/** A year at a billion steps a second is about 10^16.5 steps. */
const YEAR_OF_STEPS_LOG10 = 16.5;

function OutOfReach({ report, onWeakKey }: BreakTrialProps): ReactElement {
  const { t } = useTranslation();
  const { rhoStepsLog10 } = report.attack;
  const years = Math.round(rhoStepsLog10 - YEAR_OF_STEPS_LOG10);
  const amount = (power: number, unit: 'steps' | 'years'): Equation => ({
    formula: `10^${power} ${t(`rsa.break.${unit}`)}`,
    values: {},
  });
  return (
    <>
      <Text variant="strong" level={3} testID="rsa-unbreakable">
        {t('rsa.break.tooLarge')}
      </Text>
      <Working
        lines={[
          t('rsa.break.reason'),
          amount(Math.round(rhoStepsLog10), 'steps'),
          ...(years >= 1 ? [t('rsa.break.rate'), amount(years, 'years')] : []),
          t('rsa.break.others'),
        ]}
      />
      <Button label={t('rsa.break.weak')} testID="rsa-weak-key" onPress={onWeakKey} />
    </>
  );
}

function Attack({ n, e, d }: KeyReport['numbers']): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const job = useJob('rsaBreak');
  const found = job.output;
  const equations = found && keyEquations(found.numbers);
  return (
    <>
      <Text variant="small">{t('rsa.break.intro')}</Text>
      <Button
        icon="lock-open-variant-outline"
        label={t('rsa.break.action')}
        testID="rsa-break"
        onPress={() => job.start({ n, e })}
      />
      <JobState job={job} label={t('rsa.break.running')} />
      {found && equations && (
        <Steps
          lettered
          testID="rsa-trial"
          steps={[
            {
              title: t('rsa.break.factor'),
              why: t(`rsa.break.${found.method}`, { time: formatDuration(job.ms ?? 0, locale) }),
              equations: [equations.factors],
            },
            {
              title: t('rsa.step.phi.title'),
              why: t('rsa.break.phiWhy'),
              equations: [equations.phi],
            },
            {
              title: t('rsa.step.d.title'),
              why: t('rsa.break.dWhy'),
              equations: [equations.d],
              body: (
                <StepValue
                  symbol="d"
                  digits={found.numbers.d}
                  visibility="secret"
                  testID="rsa-broken-d"
                />
              ),
            },
          ]}
        />
      )}
      {found?.numbers.d === d && (
        <Notice kind="success" message={t('rsa.break.done')} testID="rsa-outcome" />
      )}
    </>
  );
}

interface BreakTrialProps {
  report: KeyReport;
  onWeakKey: () => void;
}

export function BreakTrial(props: BreakTrialProps): ReactElement {
  const { attack, numbers } = props.report;
  return attack.feasible ? <Attack {...numbers} /> : <OutOfReach {...props} />;
}
