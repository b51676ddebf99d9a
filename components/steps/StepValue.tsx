import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BaseSelector, ValueView } from '@/components/number';
import { space } from '@/components/theme';
import { Button, Column, Frame, IconButton, Row, Text } from '@/components/ui';
import { putText } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';
import type { Base, ShownValue } from '@/types/value';
import { summarize } from '@/utils/expression';
import * as Z from '@/utils/integer';
import { fromInteger } from '@/utils/rational';

import { spoken } from './formula';
import type { Visibility } from './Steps';

interface StepValueProps {
  symbol: string;
  /** In decimal, and a few thousand at most: they are converted on the app's thread. */
  digits: string;
  /** A public value can be sent to the Calculator. A secret one can only be copied. */
  visibility: Visibility;
  testID?: string;
  copyTestID?: string;
}

function show(digits: string): ShownValue {
  return {
    recipe: { expression: digits, angle: 'deg' },
    summary: summarize(fromInteger(Z.parse(digits)), 0),
  };
}

/** The number that a step yields, with its size, in any base. */
export function StepValue({ symbol, digits, visibility, ...ids }: StepValueProps): ReactElement {
  const { t } = useTranslation();
  const [base, setBase] = useState<Base>(10);
  const [choosing, setChoosing] = useState(false);
  const value = useMemo(() => show(digits), [digits]);
  const name = spoken(symbol, t);
  const partID = (part: string): string | undefined => ids.testID && `${ids.testID}-${part}`;

  function send(): void {
    putText(digits);
    router.navigate('/');
  }

  return (
    <Frame>
      <Row $wrap style={styles.header}>
        <Text variant="number" tone="muted" aria-hidden style={styles.symbol}>
          {`${symbol} =`}
        </Text>
        <Button
          variant="quiet"
          icon={choosing ? 'chevron-up' : 'chevron-down'}
          label={t(`number.shortBase.${base}`)}
          spokenLabel={t('steps.base', { name, base: t(`number.base.${base}`) })}
          aria-expanded={choosing}
          testID={partID('base')}
          onPress={() => setChoosing(!choosing)}
        />
        {visibility === 'public' && (
          <IconButton
            icon="calculator-variant-outline"
            tone="muted"
            label={t('steps.send', { name })}
            testID={partID('send')}
            onPress={send}
          />
        )}
      </Row>
      <Column $gap="sm" style={styles.value}>
        {choosing && <BaseSelector value={base} onChange={setBase} testID={partID('base')} />}
        <ValueView {...{ value, name, base }} {...ids} showBits secret={visibility === 'secret'} />
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.sm },
  symbol: { flexGrow: 1 },
  value: { paddingHorizontal: space.sm },
});
