import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { JobState } from '@/components/engine';
import { useFieldTexts } from '@/components/number';
import { Button, Chip, Column, Row, Rule, Segmented, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { EXAMPLES } from './examples';
import { OwnKeyForm, type OwnFields } from './OwnKeyForm';
import { SearchChart } from './SearchChart';
import type { KeyMaker } from './useRsaKey';

const SIZES = [256, 512, 1024, 2048];

/** The three ways to a key: at random, from one's own numbers, or from a worked example. */
export function KeySource({ generation, building, generate, build }: KeyMaker): ReactElement {
  const { t } = useTranslation();
  const [way, setWay] = useState<'random' | 'own'>('random');
  const [bits, setBits] = useState(512);
  const [fields, setFields] = useFieldTexts<OwnFields>({ p: '', q: '', e: '' });
  const [checked, setChecked] = useFieldTexts(fields);

  function buildFrom(next: OwnFields, message?: string): void {
    Keyboard.dismiss();
    setFields(next);
    setChecked(next);
    build(next, message);
  }

  return (
    <Sheet title={t('rsa.source.title')}>
      <Segmented
        label={t('rsa.source.choice')}
        options={(['random', 'own'] as const).map((value) => ({
          value,
          label: t(`rsa.source.${value}`),
          testID: `rsa-way-${value}`,
        }))}
        value={way}
        onChange={setWay}
      />
      {way === 'own' ? (
        <OwnKeyForm
          fields={fields}
          checked={checked}
          job={building}
          onEdit={setFields}
          onBuild={buildFrom}
        />
      ) : (
        <>
          <Column $gap="xs">
            <Text variant="label" tone="muted" keepCase aria-hidden>
              {t('rsa.source.size')}
            </Text>
            <Segmented
              label={t('rsa.source.size')}
              options={SIZES.map((value) => ({
                value,
                label: String(value),
                spokenLabel: t('number.bits', { count: value }),
                testID: `rsa-size-${value}`,
              }))}
              value={bits}
              onChange={setBits}
            />
          </Column>
          <Button
            variant="primary"
            icon="dice-multiple-outline"
            label={t('rsa.source.generate')}
            testID="rsa-generate"
            onPress={() => generate(bits)}
          />
        </>
      )}
      <JobState job={building} label={t('rsa.source.checking')} />
      <JobState job={generation} label={t('rsa.source.generating')} />
      {generation.state === 'running' &&
        (['p', 'q'] as const).map((name) => {
          const search = generation.partial?.[name];
          return (
            search && (
              <Column key={name} $gap="xs">
                <Text variant="label" keepCase>
                  {t('rsa.search.live', { name })}
                </Text>
                <SearchChart search={search} testID={`rsa-live-${name}`} />
              </Column>
            )
          );
        })}
      <Rule />
      <Column $gap="xs">
        <Text variant="label" tone="muted">
          {t('rsa.source.examples')}
        </Text>
        <Row $wrap $gap="sm">
          {EXAMPLES.map(({ id, fields: example, message }) => (
            <Chip
              key={id}
              label={`${t(`rsa.source.${id}`)}: ${example.p}\u00A0×\u00A0${example.q}`}
              testID={`rsa-example-${id}`}
              onPress={() => buildFrom(example, message)}
              style={{ flexGrow: 1 }}
            />
          ))}
        </Row>
      </Column>
      <Text variant="small" tone="muted">
        {t('rsa.source.neverSaved')}
      </Text>
    </Sheet>
  );
}
