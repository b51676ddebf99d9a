import { memo, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { BasePanel, useSpokenValue, ValueView } from '@/components/number';
import { space, useTheme } from '@/components/theme';
import { Row, Text } from '@/components/ui';
import { displayOf, useCalculator } from '@/services/calculator';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';

/** Screen readers hear a result on "=", never a preview. */
function useAnswerAnnouncement(): void {
  const describe = useSpokenValue();
  const answerCount = useCalculator((state) => state.answerCount);
  const announceAnswer = useEffectEvent(() => {
    const { answer } = useCalculator.getState();
    if (answer) announce(describe(answer.summary));
  });
  useEffect(() => announceAnswer(), [answerCount]);
}

/** The value, its four bases, and a caption that says which value it is. */
export const ResultArea = memo(function ResultArea({ dense }: { dense: boolean }): ReactElement {
  const { t } = useTranslation();
  const { type } = useTheme();
  const { caption, result, current } = useCalculator(useShallow(displayOf));
  useAnswerAnnouncement();

  const blank = !result && caption !== 'pending';
  const dimmed = !current || caption === 'soFar';
  // A value that is about to be replaced must not be copied as the new one.
  const outdated = caption === 'pending';
  const name = current ? undefined : t('calculator.caption.previous');
  return (
    <View style={styles.area}>
      <Row $gap="sm" style={[styles.inset, { minHeight: type.label.lineHeight }]}>
        <Text variant="label" tone={caption === 'result' ? 'text' : 'muted'} testID="caption">
          {!blank && t(`calculator.caption.${caption}`)}
        </Text>
        {result && caption === 'previous' && (
          <Text variant="numberSmall" tone="muted">
            ans
          </Text>
        )}
      </Row>
      <View style={outdated && styles.inert} aria-busy={outdated}>
        <View style={styles.inset}>
          <ValueView variant="hero" value={result} name={name} dimmed={dimmed} />
        </View>
        <BasePanel value={result} dense={dense} dimmed={dimmed} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  area: { paddingHorizontal: space.sm, paddingTop: space.xs },
  inset: { paddingHorizontal: space.xs },
  inert: { pointerEvents: 'none' },
});
