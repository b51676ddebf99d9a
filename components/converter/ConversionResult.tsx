import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useNumberStyle } from '@/components/number';
import { typeScale } from '@/components/theme';
import { Button, Column, Rule, Sheet, Text } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { onSaveFailure, saveText } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import type { Conversion, Figure } from '@/types/converter';
import { formatScientific } from '@/utils/format';

import type { Choice } from './draft';

interface ConversionResultProps {
  conversion?: Conversion;
  from: Choice;
  to: Choice;
  note?: string;
  ms: number;
}

/** A longer result is set smaller, to stay on one line of a small phone. */
const LONGEST = { hero: 14, numberLarge: 20 };
/** A screen reader says the result once typing has paused. */
const ANNOUNCE_MS = 800;

export function ConversionResult({
  conversion,
  from,
  to,
  note,
  ms,
}: ConversionResultProps): ReactElement {
  const { t } = useTranslation();
  const style = useNumberStyle();
  const write = ({ raw }: Figure): string => formatScientific(raw, style);
  const marked = (figure: Figure, mark: string): string =>
    figure.rounded ? `${mark} ${write(figure)}` : write(figure);

  const given = conversion && `${marked(conversion.value, '≈')} ${from.symbol}`;
  const figure = conversion
    ? `${conversion.result.rounded ? '≈' : '='} ${write(conversion.result)}`
    : '–';
  const spoken = conversion
    ? `${to.name}: ${marked(conversion.result, t('number.spoken.about'))}`
    : t('converter.noResult');
  const expression = `${given} → ${to.symbol}${note ? ` (${note})` : ''}`;
  const [saved, setSaved] = useState<string>();
  const isSaved = saved === expression;

  useEffect(() => onSaveFailure(() => setSaved(undefined)), []);

  useEffect(() => {
    if (!conversion) return;
    const timer = setTimeout(() => announce(spoken), ANNOUNCE_MS);
    return () => clearTimeout(timer);
  }, [conversion, spoken]);

  function save(): void {
    setSaved(expression);
    announce(t('converter.saved'));
    void saveText({
      kind: 'conversion',
      durationMs: ms,
      expression,
      result: `${figure} ${to.symbol}`,
    });
  }

  const variant =
    figure.length <= LONGEST.hero
      ? 'hero'
      : figure.length <= LONGEST.numberLarge
        ? 'numberLarge'
        : 'number';
  return (
    <>
      <Sheet>
        <Column
          accessible
          // On the web only a role lets the label stand for the text inside.
          role={Platform.OS === 'web' ? 'img' : undefined}
          aria-label={spoken}
          $gap="xs"
        >
          <Text variant="number" tone="muted" testID="converter-given">
            {given ?? from.symbol}
          </Text>
          <Column style={styles.figure}>
            <Text
              selectable
              variant={variant}
              tone={conversion ? 'text' : 'muted'}
              testID="converter-result"
            >
              {figure}
            </Text>
          </Column>
          <Text testID="converter-unit">{to.name}</Text>
        </Column>
        {note && (
          <>
            <Rule />
            <Text variant="small" tone="muted" testID="converter-note">
              {note}
            </Text>
          </>
        )}
      </Sheet>
      <Button
        variant="primary"
        icon={isSaved ? 'check' : undefined}
        label={t(isSaved ? 'converter.saved' : 'converter.save')}
        disabled={!conversion || isSaved}
        testID="converter-save"
        onPress={save}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: typeScale.hero.line, justifyContent: 'center' },
});
