import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { ScrollView, TextInput } from 'react-native';

import { JobResult, TimeTaken, typed, useCompute, useJob } from '@/components/engine';
import { NumberField, useFieldTexts } from '@/components/number';
import { Steps } from '@/components/steps';
import { Button, Chip, Column, Row, Rule, Screen, Sheet, Text } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';
import type { ExchangeField } from '@/types/diffie-hellman';

import { exchangeSteps } from './exchange-steps';
import { GroupGenerator } from './GroupGenerator';

type Texts = Record<ExchangeField, string>;

const BLANK: Texts = { p: '', g: '', a: '', b: '' };
const EXAMPLE: Texts = { p: '23', g: '5', a: '6', b: '15' };

/** Everything here lives in this component's state: nothing is saved to History or storage. */
export function DiffieHellmanScreen(): ReactElement {
  const { t } = useTranslation();
  const job = useCompute('diffieHellman');
  const generator = useJob('safePrimeGroup');
  const [texts, setTexts] = useFieldTexts(BLANK);
  const scroll = useRef<ScrollView>(null);
  const inputs = useRef<Partial<Record<string, TextInput | null>>>({});
  const { output, failure, ms = 0 } = job;
  const steps = useMemo(() => output && exchangeSteps(output, t), [output, t]);

  useEffect(() => {
    if (failure?.field) inputs.current[failure.field]?.focus();
  }, [failure]);

  function edit(change: Partial<Texts>): void {
    job.reset();
    // A search that ended later would overwrite what was typed.
    if ('p' in change || 'g' in change) generator.reset();
    setTexts(change);
  }

  async function generate(bits: number): Promise<void> {
    job.reset();
    const outcome = await generator.start({ bits });
    if (outcome.state !== 'done') return;
    edit(outcome.output);
    announce(t('diffieHellman.generated', { bits }));
  }

  async function exchange({ p, g, a, b }: Texts): Promise<void> {
    generator.reset();
    setTexts({ p, g, a, b });
    const outcome = await job.start({ p: typed(p), g: typed(g), a: typed(a), b: typed(b) });
    if (outcome.state === 'done') announce(t('diffieHellman.ready'));
  }

  const field = (name: ExchangeField): ReactElement => (
    <NumberField
      ref={(input) => void (inputs.current[name] = input)}
      keepCase
      label={t(`diffieHellman.field.${name}`)}
      hint={name === 'p' ? t('diffieHellman.pHint') : undefined}
      placeholder={name === 'a' || name === 'b' ? t('diffieHellman.random') : undefined}
      value={texts[name]}
      error={failure?.field === name ? failure : undefined}
      returnKeyType="go"
      testID={`dh-field-${name}`}
      onChangeText={(text) => edit({ [name]: text })}
      onSubmitEditing={() => exchange(texts)}
    />
  );

  return (
    <Screen title={t('tools.diffieHellman.name')} back="/tools" scrollRef={scroll}>
      <Column $gap="sm">
        <Text variant="small" tone="muted">
          {t('diffieHellman.intro')}
        </Text>
        <Row>
          <Chip
            label={t('diffieHellman.example')}
            testID="dh-example"
            onPress={() => exchange(EXAMPLE)}
          />
        </Row>
      </Column>
      <Sheet title={t('diffieHellman.group')}>
        {field('p')}
        {field('g')}
        <Rule />
        <GroupGenerator job={generator} onGenerate={generate} />
      </Sheet>
      <Sheet title={t('diffieHellman.secrets')}>
        {field('a')}
        {field('b')}
        <Text variant="small" tone="muted">
          {t('diffieHellman.secretsHint')}
        </Text>
      </Sheet>
      <Button
        variant="primary"
        label={t('diffieHellman.run')}
        testID="dh-run"
        onPress={() => exchange(texts)}
      />
      <JobResult job={job} scrollRef={scroll}>
        {steps && <Steps steps={steps} testID="dh-step" />}
        {steps && <TimeTaken ms={ms} />}
      </JobResult>
    </Screen>
  );
}
