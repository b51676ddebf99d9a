import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { ConfirmLarge, JobState, TimeTaken, typed, useJob } from '@/components/engine';
import { NumberField, ValueView } from '@/components/number';
import { space } from '@/components/theme';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  Notice,
  Row,
  Rule,
  Screen,
  Sheet,
  Text,
  useReducedMotion,
} from '@/components/ui';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';
import { useLocale, useSettings } from '@/services/settings';
import { formatCount } from '@/utils/format';

import { Player } from './Player';

const EXAMPLES = ['27', '837799', '2^1000-1'];

export function CollatzScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const animated = !useReducedMotion();
  const maximum = useSettings((settings) => settings.maxDigits);
  const job = useJob('collatz', { inline: true });
  const [text, setText] = useState('');
  /** Counts the runs, so that each plays from its start. */
  const [serial, setSerial] = useState(0);
  const scroll = useRef<ScrollView>(null);
  const shownSerial = useRef(0);
  const { output, failure, ms = 0 } = job;

  async function run(start: string, maxDigits?: number): Promise<void> {
    setText(start);
    setSerial(serial + 1);
    const outcome = await job.start({ start: typed(start), maxDigits });
    if (outcome.state !== 'done') return;
    Keyboard.dismiss();
    const { reachedOne, steps } = outcome.output;
    announce(t(reachedOne ? 'collatz.reached' : 'collatz.stopped', { count: steps }));
  }

  function bringIntoView(top: number): void {
    if (shownSerial.current !== serial) scroll.current?.scrollTo({ y: top - space.sm, animated });
    shownSerial.current = serial;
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
          setText(next);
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
      <JobState job={job} />
      {output && (
        <Column
          key={serial}
          $gap="lg"
          onLayout={(event) => bringIntoView(event.nativeEvent.layout.y)}
        >
          {!output.reachedOne && (
            <Notice
              message={t('collatz.stopped', { count: output.steps })}
              testID="collatz-stopped"
            />
          )}
          <Player {...output} />
          <Sheet>
            <Row $wrap $justify="space-between" accessible>
              <Text variant="label" tone="muted">
                {t('collatz.steps')}
              </Text>
              <Text variant="numberLarge" testID="collatz-steps">
                {formatCount(output.steps, locale)}
              </Text>
            </Row>
            <Rule />
            <Column $gap="xs">
              <Text variant="label" tone="muted">
                {t(output.reachedOne ? 'collatz.peakAt' : 'collatz.peakSoFarAt', {
                  step: output.peakStep,
                })}
              </Text>
              <ValueView value={output.peak} name={t('collatz.peak')} testID="collatz-peak" />
            </Column>
            <TimeTaken ms={ms} />
          </Sheet>
        </Column>
      )}
      {!output && job.state !== 'running' && (
        <EmptyState
          icon="chart-line-variant"
          title={t('collatz.intro.title')}
          message={t('collatz.intro.message')}
        >
          <Row $wrap $gap="sm">
            {EXAMPLES.map((example) => (
              <Chip
                key={example}
                mono
                label={example}
                spokenLabel={t('collatz.example', { example })}
                onPress={() => void run(example)}
              />
            ))}
          </Row>
        </EmptyState>
      )}
      <ConfirmLarge
        digits={job.estimatedDigits}
        onConfirm={() => void run(text)}
        onCancel={job.reset}
      />
    </Screen>
  );
}
