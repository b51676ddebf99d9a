import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ConfirmLarge, JobResult, typed, useCompute } from '@/components/engine';
import { NumberField, useFieldTexts, useSpokenValue } from '@/components/number';
import { Button, Chip, EmptyState, Row, Screen, Segmented } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { saveValue } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import { useSettings } from '@/services/settings';
import type { SequenceName } from '@/types/sequences';
import { MAX_INDEX } from '@/utils/sequences';

import { TermSheet } from './TermSheet';

const NAMES = Object.keys(MAX_INDEX) as SequenceName[];
const EXAMPLES = ['10', '100', '5000'];

export function SequencesScreen(): ReactElement {
  const { t } = useTranslation();
  const describe = useSpokenValue();
  const maximum = useSettings((settings) => settings.maxDigits);
  const job = useCompute('sequence');
  const [name, setName] = useState<SequenceName>('fibonacci');
  const [{ text }, edit] = useFieldTexts({ text: '' });
  const scroll = useRef<ScrollView>(null);
  const { output, failure, ms = 0 } = job;
  const range = { most: MAX_INDEX[name] };
  const fieldFailure = failure?.field ? failure : undefined;

  async function run(index: string, maxDigits?: number): Promise<void> {
    const isRepeat = job.state === 'done';
    edit({ text: index });
    const outcome = await job.start({ name, index: typed(index), maxDigits });
    if (outcome.state !== 'done') return;
    announce(describe(outcome.output.summary));
    if (isRepeat) return;
    await saveValue(outcome.output, { kind: 'sequence', durationMs: outcome.ms, places: 0 });
  }

  return (
    <Screen title={t('tools.sequences.name')} back="/tools" scrollRef={scroll}>
      <Segmented
        label={t('sequences.type')}
        options={NAMES.map((value) => ({
          value,
          label: t(`sequences.${value}.name`),
          testID: `sequence-${value}`,
        }))}
        value={name}
        onChange={(next) => {
          if (next !== name) job.reset();
          setName(next);
        }}
      />
      <NumberField
        keepCase
        label={t('sequences.index')}
        hint={t('sequences.hint', range)}
        value={text}
        error={
          failure?.code === 'indexOutOfRange' ? t('sequences.outOfRange', range) : fieldFailure
        }
        returnKeyType="go"
        testID="sequence-index"
        onChangeText={(next) => {
          edit({ text: next });
          job.reset();
        }}
        onSubmitEditing={() => run(text, maximum)}
      />
      <Button
        variant="primary"
        label={t('common.compute')}
        testID="sequence-run"
        onPress={() => run(text, maximum)}
      />
      <JobResult
        job={job}
        scrollRef={scroll}
        empty={
          <EmptyState
            icon="format-list-numbered"
            title={t(`sequences.${name}.start`)}
            message={t(`sequences.${name}.about`)}
          >
            <Row $wrap $gap="sm" $justify="center">
              {EXAMPLES.map((n) => (
                <Chip
                  key={n}
                  mono
                  label={`n = ${n}`}
                  spokenLabel={t('sequences.example', { n })}
                  onPress={() => run(n, maximum)}
                />
              ))}
            </Row>
          </EmptyState>
        }
      >
        {output && <TermSheet term={output} ms={ms} />}
      </JobResult>
      <ConfirmLarge digits={job.estimatedDigits} onConfirm={() => run(text)} onCancel={job.reset} />
    </Screen>
  );
}
