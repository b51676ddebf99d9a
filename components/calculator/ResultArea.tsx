import { memo, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { BasePanel, useSpokenValue, ValueView } from '@/components/number';
import { size, space, useTheme } from '@/components/theme';
import { Row, Text } from '@/components/ui';
import { displayOf, useCalculator } from '@/services/calculator';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';

import { useLasting } from './useLasting';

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
  // A value that is about to be replaced must not be copied as the new one.
  const outdated = caption === 'pending';
  // A live value that is replaced at once is not dimmed, or it would blink at every key.
  const wasLive = useCalculator(({ preview }) => preview.state === 'pending' && !!preview.outdated);
  const overdue = useLasting(outdated);
  const dimmed = wasLive ? overdue : !current || caption === 'soFar';
  const name = current ? undefined : t('calculator.caption.previous');
  return (
    <View style={[styles.area, !dense && styles.roomy]}>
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
  area: { paddingHorizontal: space.sm, paddingTop: size.line },
  roomy: { paddingTop: space.sm, gap: space.xs },
  inset: { paddingHorizontal: space.xs },
  inert: { pointerEvents: 'none' },
});
