import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { MainFigure, useNumberStyle } from '@/components/number';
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
          <MainFigure text={figure} muted={!conversion} testID="converter-result" />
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
