import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { Badge, Column, Row, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { Balloon, BALLOON } from './Balloon';
import type { Equation } from './formula';
import { FormulaView } from './FormulaView';

/** With less room than this beside it, the badge goes under the title. */
const NARROWEST_TITLE = 150;

export type Visibility = 'public' | 'secret';

export interface Step {
  title: string;
  visibility?: Visibility;
  /** A sentence or two in plain words. */
  why: string;
  equations?: readonly Equation[];
  /** The value that the step yields, and whatever opens to show its working. */
  body?: ReactNode;
}

export function VisibilityBadge({ visibility }: { visibility: Visibility }): ReactElement {
  const { t } = useTranslation();
  return visibility === 'public' ? (
    <Badge label={t('steps.public')} tone="success" icon="earth" />
  ) : (
    <Badge label={t('steps.secret')} tone="danger" icon="lock-outline" />
  );
}

function StepContent({
  step,
  mark,
  level,
}: {
  step: Step;
  mark: string;
  level: 2 | 3;
}): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { title, visibility, why, equations, body } = step;
  return (
    <Column $gap="md">
      <Row $wrap $gap="sm" $justify="space-between" style={styles.header}>
        <Text
          variant="strong"
          level={level}
          aria-label={t('steps.heading', { mark, title })}
          style={[styles.title, { flexBasis: NARROWEST_TITLE * fontScale }]}
        >
          {title}
        </Text>
        {visibility && <VisibilityBadge visibility={visibility} />}
      </Row>
      <Text variant="small" tone="muted">
        {why}
      </Text>
      {equations?.map((equation) => (
        <FormulaView key={equation.formula} {...equation} />
      ))}
      {body}
    </Column>
  );
}

interface StepsProps {
  steps: readonly Step[];
  /** Marks them A, B, C, for a run that follows numbered steps. Their headings rank lower. */
  lettered?: boolean;
  /** Each step's testID is this with its mark added. */
  testID: string;
}

/** Every step, each with its balloon, joined by a leader line. */
export function Steps({ steps, lettered, testID }: StepsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {steps.map((step, i) => {
        const mark = lettered ? String.fromCharCode(65 + i) : String(i + 1);
        const last = i === steps.length - 1;
        return (
          <View key={mark} testID={`${testID}-${mark}`} style={styles.step}>
            <View style={styles.margin}>
              <Balloon mark={mark} />
              {!last && <View style={[styles.leader, { backgroundColor: colors.line }]} />}
            </View>
            <Column $grow style={!last && styles.spaced}>
              <StepContent step={step} mark={mark} level={lettered ? 3 : 2} />
            </Column>
          </View>
        );
      })}
    </View>
  );
}

/** The step at `current` alone, under a line of balloons that shows the way so far. */
export function OneStep({
  steps,
  current,
  testID,
}: Omit<StepsProps, 'lettered'> & { current: number }): ReactElement {
  const { colors } = useTheme();
  const mark = String(current + 1);
  return (
    <Column $gap="lg">
      <Row>
        {steps.map((_, i) => (
          <Fragment key={i}>
            {i > 0 && <View style={[styles.rail, { backgroundColor: colors.line }]} />}
            <Balloon
              mark={String(i + 1)}
              state={i < current ? 'plain' : i > current ? 'ahead' : 'current'}
            />
          </Fragment>
        ))}
      </Row>
      <View key={mark} testID={`${testID}-${mark}`}>
        <StepContent step={steps[current]} mark={mark} level={2} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.sm },
  margin: { alignItems: 'center' },
  leader: { flex: 1, width: size.line },
  rail: { flex: 1, height: size.line },
  spaced: { paddingBottom: space.xl },
  header: { minHeight: BALLOON },
  title: { flexGrow: 1, flexShrink: 1 },
});
