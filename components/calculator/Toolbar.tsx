import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/components/theme';
import { IconButton, JobStatus, Row, Touchable } from '@/components/ui';
import { cancel, moveCursor, setAngleUnit, useCalculator } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';
import { useSettings } from '@/services/settings';

import { KeyLabel } from './KeyLabel';
import { pasteClipboard } from './paste';
import { useLasting } from './useLasting';

interface ToolbarProps {
  systemKeyboard: boolean;
  onToggleKeyboard: () => void;
}

/** A narrower row leaves Paste to the field's own menu, so that the rest stay thumb-sized. */
const ALL_TOOLS_WIDTH = 6 * size.control;

function AngleSwitch(): ReactElement {
  const { t } = useTranslation();
  const setting = useSettings((settings) => settings.angleUnit);
  const angle = useCalculator((state) => state.pinned.angle) ?? setting;
  return (
    <Touchable
      label={t(`calculator.angle.${angle}`)}
      testID="angle-unit"
      onPress={() => setAngleUnit(angle === 'deg' ? 'rad' : 'deg')}
      style={styles.angle}
    >
      <KeyLabel variant="heading">{angle}</KeyLabel>
    </Touchable>
  );
}

function Tools({ systemKeyboard, onToggleKeyboard }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [cramped, setCramped] = useState(false);
  return (
    <Row
      testID="calculator-tools"
      // A browser reports no width while another screen covers this one.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setCramped(layout.width < ALL_TOOLS_WIDTH)
      }
    >
      <AngleSwitch />
      <View style={styles.gap} />
      <IconButton
        icon="camera-outline"
        label={t('scan.open')}
        testID="open-scan"
        onPress={() => router.navigate('/scan')}
      />
      {!cramped && (
        <IconButton
          icon="content-paste"
          label={t('calculator.tools.paste')}
          testID="paste"
          onPress={pasteClipboard}
        />
      )}
      <IconButton
        icon={systemKeyboard ? 'keyboard-off-outline' : 'keyboard-outline'}
        label={t(`calculator.tools.${systemKeyboard ? 'hideKeyboard' : 'showKeyboard'}`)}
        testID="system-keyboard"
        onPress={onToggleKeyboard}
      />
      {(['left', 'right'] as const).map((direction) => (
        <IconButton
          key={direction}
          icon={`chevron-${direction}`}
          label={t(`calculator.tools.${direction}`)}
          testID={`cursor-${direction}`}
          onPress={() => moveCursor(direction)}
        />
      ))}
    </Row>
  );
}

function Progress(): ReactElement {
  const { t } = useTranslation();
  const progress = useCalculator(({ run }) => (run.state === 'running' ? run.progress : undefined));
  return (
    <View style={styles.progress}>
      <JobStatus
        compact
        label={t('calculator.caption.pending')}
        progress={progress}
        onCancel={cancel}
      />
    </View>
  );
}

/** The row above the keys. Progress and Cancel take its place while a calculation runs. */
export const Toolbar = memo(function Toolbar(props: ToolbarProps): ReactElement {
  const slow = useLasting(useCalculator(({ run }) => run.state === 'running'));
  const large = useCalculator(({ run }) => run.state === 'running' && run.large);
  return <View style={styles.bar}>{slow || large ? <Progress /> : <Tools {...props} />}</View>;
});

const styles = StyleSheet.create({
  bar: { minHeight: size.control, justifyContent: 'center' },
  angle: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
  gap: { flex: 1 },
  progress: { paddingLeft: space.md, paddingRight: space.xs },
});
