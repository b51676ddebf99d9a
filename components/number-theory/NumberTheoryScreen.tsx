import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ConfirmLarge, JobResult } from '@/components/engine';
import { NumberField } from '@/components/number';
import { Button, EmptyState, ExampleChips, Screen, Segmented } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { NumberTheoryAction } from '@/types/number-theory';
import { MAX_ROUNDS } from '@/utils/number-theory';

import { PartialView, ResultView } from './Results';
import { useNumberTheory } from './useNumberTheory';

const EXAMPLES: Record<NumberTheoryAction, string[]> = {
  factorize: ['1001', '2^64+1', '100!'],
  totient: ['36', '1001', '10^30'],
  millerRabin: ['561', '2^67-1', '2^127-1'],
};
const ACTIONS = Object.keys(EXAMPLES) as NumberTheoryAction[];

export function NumberTheoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { inputs, job, edit, run } = useNumberTheory();
  const { action } = inputs;
  const { output, partial, failure, ms } = job;
  const scroll = useRef<ScrollView>(null);
  const digits = partial?.soughtDigits;

  return (
    <Screen title={t('tools.numberTheory.name')} back="/tools" scrollRef={scroll}>
      <Segmented
        label={t('numberTheory.action')}
        options={ACTIONS.map((value) => ({
          value,
          label: t(`numberTheory.${value}Action.name`),
          testID: `action-${value}`,
        }))}
        value={action}
        onChange={(next) => next !== action && edit({ action: next })}
      />
      <NumberField
        keepCase
        label={t('numberTheory.n')}
        hint={t('numberTheory.nHint')}
        value={inputs.n}
        error={failure?.field === 'n' ? failure : undefined}
        returnKeyType="go"
        testID="number-theory-n"
        onChangeText={(n) => edit({ n })}
        onSubmitEditing={() => run()}
      />
      {action === 'millerRabin' && (
        <NumberField
          digitsOnly
          label={t('numberTheory.rounds')}
          hint={t('numberTheory.roundsHint', { most: MAX_ROUNDS })}
          value={inputs.rounds}
          error={failure?.field === 'rounds' ? failure : undefined}
          testID="number-theory-rounds"
          onChangeText={(rounds) => edit({ rounds })}
          onSubmitEditing={() => run()}
        />
      )}
      <Button
        variant="primary"
        label={t(`numberTheory.${action}Action.run`)}
        testID="number-theory-run"
        onPress={() => run()}
      />
      <JobResult
        job={job}
        scrollRef={scroll}
        label={digits ? t('numberTheory.seeking', { digits }) : undefined}
        empty={
          <EmptyState
            icon="family-tree"
            title={t(`numberTheory.${action}Action.title`)}
            message={t(`numberTheory.${action}Action.message`)}
          >
            <ExampleChips centred expressions={EXAMPLES[action]} onChoose={(n) => run({ n })} />
          </EmptyState>
        }
      >
        {output && <ResultView result={output} ms={ms ?? 0} />}
        {!output && partial && <PartialView found={partial} ms={ms} />}
      </JobResult>
      <ConfirmLarge
        digits={job.estimatedDigits}
        onConfirm={() => run(undefined, true)}
        onCancel={job.reset}
      />
    </Screen>
  );
}
