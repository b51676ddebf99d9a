import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ConfirmLarge, JobResult, typed, useCompute } from '@/components/engine';
import { NumberField, useFieldTexts } from '@/components/number';
import { Button, EmptyState, ExampleChips, Notice, Screen } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';
import { useSettings } from '@/services/settings';

import { Player } from './Player';
import { RunSheet } from './RunSheet';

const EXAMPLES = ['27', '837799', '2^1000-1'];

export function CollatzScreen(): ReactElement {
  const { t } = useTranslation();
  const maximum = useSettings((settings) => settings.maxDigits);
  const job = useCompute('collatz');
  const [{ text }, edit] = useFieldTexts({ text: '' });
  const scroll = useRef<ScrollView>(null);
  const { output, failure, ms = 0 } = job;

  async function run(start: string, maxDigits?: number): Promise<void> {
    edit({ text: start });
    const outcome = await job.start({ start: typed(start), maxDigits });
    if (outcome.state !== 'done') return;
    const { reachedOne, steps } = outcome.output;
    announce(t(reachedOne ? 'collatz.reached' : 'collatz.stopped', { count: steps }));
  }

  return (
    <Screen title={t('tools.collatz.name')} back="/tools" scrollRef={scroll}>
      <NumberField
        label={t('collatz.start')}
        hint={t('collatz.hint')}
        value={text}
        error={failure?.field ? failure : undefined}
        returnKeyType="go"
        testID="collatz-start"
        onChangeText={(next) => {
          edit({ text: next });
          job.reset();
        }}
        onSubmitEditing={() => void run(text, maximum)}
      />
      <Button
        variant="primary"
        label={t('collatz.run')}
        testID="collatz-run"
        onPress={() => void run(text, maximum)}
      />
      <JobResult
        job={job}
        scrollRef={scroll}
        empty={
          <EmptyState
            icon="chart-line-variant"
            title={t('collatz.intro.title')}
            message={t('collatz.intro.message')}
          >
            <ExampleChips centred expressions={EXAMPLES} onChoose={run} />
          </EmptyState>
        }
      >
        {output && !output.reachedOne && (
          <Notice
            message={t('collatz.stopped', { count: output.steps })}
            testID="collatz-stopped"
          />
        )}
        {output && <Player {...output} />}
        {output && <RunSheet run={output} ms={ms} />}
      </JobResult>
      <ConfirmLarge
        digits={job.estimatedDigits}
        onConfirm={() => void run(text)}
        onCancel={job.reset}
      />
    </Screen>
  );
}
