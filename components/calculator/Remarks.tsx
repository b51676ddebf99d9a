import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/components/theme';
import { Icon, Text, type IconName, type Tone } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { displayOf, foldRanges, useCalculator } from '@/services/calculator';
import { useFailureText, useTranslation } from '@/services/i18n';
import { useLocale, useSettings } from '@/services/settings';

interface RemarkProps {
  icon: IconName;
  text: string;
  testID: string;
  tone?: Tone;
  /** Set in the number face after the text. */
  expression?: string;
}

function Remark({ icon, text, testID, tone = 'muted', expression }: RemarkProps): ReactElement {
  return (
    <View style={styles.remark}>
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="small" tone={tone} testID={testID} style={styles.text}>
        {text}
        {expression && <Text variant="numberSmall">{` ${expression}`}</Text>}
      </Text>
    </View>
  );
}

/** Why "=" gave no result. */
function Outcome(): ReactElement | null {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const run = useCalculator(({ run }) =>
    run.state === 'failed' || run.state === 'cancelled' ? run : undefined,
  );
  const text = run?.state === 'failed' ? failureText(run.failure) : t('calculator.cancelled');
  useEffect(() => {
    if (run) announce(text);
  }, [run, text]);
  if (!run) return null;
  return run.state === 'failed' ? (
    <Remark icon="alert-outline" tone="danger" testID="error" text={text} />
  ) : (
    <Remark icon="stop-circle-outline" testID="cancelled" text={text} />
  );
}

/** The lines under the field: an error, and whatever gives the text a meaning not plain to see. */
export function Remarks(): ReactElement {
  const { t } = useTranslation();
  const appLocale = useLocale();
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const state = useCalculator();
  const { draft, locale, pinned, preview } = state;
  const display = displayOf(state);
  const reading = display.current ? display.result?.reading : undefined;
  const folds = foldRanges(draft);
  const length = folds.reduce((sum, f) => sum + f.length - (f.end - f.start), draft.text.length);

  const notes = [
    ['folded', folds.length > 0 && t('calculator.folded', { count: length })],
    [
      'angle',
      pinned.angle && pinned.angle !== angleUnit && t(`calculator.savedAngle.${pinned.angle}`),
    ],
    ['ans', pinned.ans && t('calculator.savedAnswer')],
    ['marks', locale !== appLocale && t(`calculator.otherMarks.${locale}`)],
    [
      'large',
      preview.state === 'large' && t('calculator.large', { count: preview.estimatedDigits }),
    ],
    ['slow', preview.state === 'slow' && t('calculator.slow')],
  ] as const;

  return (
    <>
      <Outcome />
      {reading && (
        <Remark
          icon="eye-outline"
          testID="reading"
          text={t('calculator.readAs')}
          expression={reading}
        />
      )}
      {notes.map(
        ([name, text]) =>
          text && (
            <Remark key={name} icon="information-outline" testID={`note-${name}`} text={text} />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    // It tucks into the field's padding, so that one line moves nothing on a small phone.
    marginTop: -space.xs,
    paddingBottom: space.xs,
  },
  text: { flex: 1 },
});
