import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useTheme } from '@/components/theme';
import { useTranslation } from '@/services/i18n';
import { useLocale } from '@/services/settings';
import { formatDuration } from '@/utils/format';

import { Button } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface JobStatusProps {
  label?: string;
  /** From 0 to 1. Left out or 0 when the end is not known. */
  progress?: number;
  /** One line, for a toolbar. The label is only spoken. */
  compact?: boolean;
  onCancel: () => void;
}

const TICK_MS = 100;
/** As in "999 ms". */
const USUAL_CHARACTERS = 6;

function Elapsed(): ReactElement {
  const locale = useLocale();
  const minWidth = USUAL_CHARACTERS * useTheme().advance('numberSmall');
  const [ms, setMs] = useState(0);
  useEffect(() => {
    const start = performance.now();
    const timer = setInterval(() => setMs(performance.now() - start), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="numberSmall" tone="muted" align="right" style={{ minWidth }}>
      {ms > 0 && formatDuration(ms, locale)}
    </Text>
  );
}

/** Mount it while a job runs: it counts the time from then. Its button's testID is `cancel`. */
export function JobStatus({ label, progress, compact, onCancel }: JobStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = label ?? t('common.working');
  const percent = progress ? Math.round(progress * 100) : undefined;
  return (
    <Row $gap="md" testID="job-status">
      <Column $grow $gap="xs">
        {!compact && (
          <Row $wrap $justify="space-between">
            <Text variant="label" tone="muted" aria-hidden style={styles.label}>
              {name}
            </Text>
            <Elapsed />
          </Row>
        )}
        <View
          accessible
          role="progressbar"
          aria-label={name}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.hairline }]}
        >
          <View style={{ width: `${percent ?? 0}%`, backgroundColor: colors.text }} />
        </View>
      </Column>
      {compact && <Elapsed />}
      <Button
        {...(compact && { variant: 'quiet', icon: 'stop-circle-outline' })}
        label={t('common.cancel')}
        testID="cancel"
        onPress={onCancel}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  track: { flexDirection: 'row', height: space.xs },
});
