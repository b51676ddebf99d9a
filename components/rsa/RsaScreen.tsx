import { Fragment, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

import { OneStep, StepButtons, Steps, StepViewChoice } from '@/components/steps';
import { size, space } from '@/components/theme';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  HEADER_GROWTH,
  Row,
  Screen,
  useReducedMotion,
} from '@/components/ui';
import { announce } from '@/services/device/announce';
import { i18n, useTranslation } from '@/services/i18n';

import { keySteps } from './key-steps';
import { KeySource } from './KeySource';
import { TryKey, type Trial } from './TryKey';
import { useRsaKey } from './useRsaKey';

type Part = 'steps' | 'trials';

const WEAK_BITS = 80;
/** In a window lower than this, each step starts with the view choice scrolled away. */
const LOW_WINDOW = 500;

export function RsaScreen(): ReactElement {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const low = useWindowDimensions().height < LOW_WINDOW;
  const { key, ...maker } = useRsaKey();
  const steps = useMemo(() => key && keySteps(key.report, t), [key, t]);
  /** The one step in view, while stepping through. */
  const [current, setCurrent] = useState<number>();
  const [trial, setTrial] = useState<Trial>('encrypt');
  const scroll = useRef<ScrollView>(null);
  const heights = useRef({ source: 0, steps: 0 });
  /** Where the page goes once the next key is laid out. */
  const landing = useRef<Part>(undefined);
  const stepping = steps !== undefined && current !== undefined;

  useLayoutEffect(() => {
    if (!key) return;
    landing.current ??= 'steps';
    announce(i18n.t('rsa.source.ready', { bits: key.report.bits.n }));
  }, [key]);

  function scrollTo(part: Part): void {
    const above = heights.current.source + space.lg;
    const y = part === 'steps' ? above : above + heights.current.steps + space.lg;
    scroll.current?.scrollTo({ y, animated });
  }

  function stepsLaidOut({ nativeEvent }: LayoutChangeEvent): void {
    heights.current.steps = nativeEvent.layout.height;
    if (landing.current) scrollTo(landing.current);
    landing.current = undefined;
  }

  function step(next: number | undefined): void {
    setCurrent(next);
    const y = low ? space.lg + size.control + space.xs : 0;
    if (next !== undefined) scroll.current?.scrollTo({ y, animated: false });
  }

  function makeWeakKey(): void {
    setCurrent(undefined);
    landing.current = 'trials';
    maker.generate(WEAK_BITS);
  }

  return (
    <Screen
      title={t('rsa.title')}
      back="/tools"
      actions={
        <View style={styles.label}>
          <Badge
            icon="school-outline"
            label={t('rsa.learningOnly')}
            maxFontSizeMultiplier={HEADER_GROWTH}
            testID="rsa-learning-only"
          />
        </View>
      }
      scrollRef={scroll}
      footer={stepping && <StepButtons steps={steps} current={current} onChange={step} />}
    >
      <View
        onLayout={({ nativeEvent }) => (heights.current.source = nativeEvent.layout.height)}
        style={stepping && styles.hidden}
      >
        <KeySource {...maker} />
      </View>
      {key && steps ? (
        <Fragment key={key.serial}>
          <Column $gap="md" onLayout={stepsLaidOut}>
            <StepViewChoice current={current} onChange={step} />
            {stepping ? (
              <OneStep steps={steps} current={current} testID="rsa-step" />
            ) : (
              <>
                <Row $justify="flex-end">
                  <Button
                    variant="quiet"
                    icon="arrow-down"
                    label={t('rsa.step.skip')}
                    testID="rsa-skip"
                    onPress={() => scrollTo('trials')}
                  />
                </Row>
                <Steps steps={steps} testID="rsa-step" />
              </>
            )}
          </Column>
          <View style={stepping && current < steps.length - 1 && styles.hidden}>
            <TryKey made={key} trial={trial} onTrial={setTrial} onWeakKey={makeWeakKey} />
          </View>
        </Fragment>
      ) : (
        <EmptyState
          icon="key-outline"
          title={t('rsa.intro.title')}
          message={t('rsa.intro.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%', margin: space.xs, marginRight: space.md },
  hidden: { display: 'none' },
});
