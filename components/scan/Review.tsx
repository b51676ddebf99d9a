import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NumberField } from '@/components/number';
import { Button, Chip, Column, Row, Text } from '@/components/ui';
import { putText } from '@/services/calculator';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';
import type { ScannedExpression } from '@/utils/scan';

import { ScanPage } from './ScanPage';

interface ReviewProps {
  /** At least one. The first is shown for editing. */
  expressions: ScannedExpression[];
  onRescan: () => void;
}

export function Review({ expressions, onRescan }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const [texts, setTexts] = useState(() => expressions.map(({ text }) => text));
  const [chosen, setChosen] = useState(0);
  const { read, text: tidied } = expressions[chosen];
  const text = texts[chosen].trim();

  useEffect(() => announce(t('scan.found', { text: tidied })), [t, tidied]);

  function sendToCalculator(): void {
    putText(text);
    router.dismissTo('/');
  }

  const footer = (
    <Row $gap="sm" $wrap style={styles.footer}>
      <Button label={t('scan.rescan')} testID="rescan" onPress={onRescan} style={styles.grow} />
      <Button
        variant="primary"
        label={t('scan.use')}
        spokenLabel={t('scan.useSpoken')}
        testID="use"
        disabled={text === ''}
        onPress={sendToCalculator}
        style={styles.grow}
      />
    </Row>
  );

  return (
    <ScanPage footer={footer}>
      <NumberField
        multiline
        submitBehavior="blurAndSubmit"
        label={t('scan.expression')}
        hint={t('scan.check')}
        testID="scanned"
        value={texts[chosen]}
        onChangeText={(edited) => setTexts(texts.map((old, i) => (i === chosen ? edited : old)))}
      />
      {read !== tidied && (
        <Column $gap="xs">
          <Text variant="label" tone="muted">
            {t('scan.beforeTidying')}
          </Text>
          <Text variant="number" tone="muted" testID="scanned-raw">
            {read}
          </Text>
        </Column>
      )}
      {expressions.length > 1 && (
        <Column $gap="xs">
          <Text variant="label" tone="muted" level={2}>
            {t('scan.lines')}
          </Text>
          <Row $gap="sm" $wrap role="radiogroup" aria-label={t('scan.lines')}>
            {expressions.map((line, i) => (
              <Chip
                key={line.read}
                mono
                role="radio"
                label={line.text}
                selected={i === chosen}
                onPress={() => setChosen(i)}
              />
            ))}
          </Row>
        </Column>
      )}
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'stretch' },
  grow: { flexGrow: 1, flexBasis: 140 },
});
