import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmLarge } from '@/components/engine';
import { size, space, useTheme } from '@/components/theme';
import { Screen } from '@/components/ui';
import { applySettings, cancel, confirm, useCalculator } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';
import { useLocale, useSettings } from '@/services/settings';

import { Examples } from './Examples';
import { ExpressionField } from './ExpressionField';
import { Keypad } from './Keypad';
import { Remarks } from './Remarks';
import { ResultArea } from './ResultArea';
import { Toolbar } from './Toolbar';

const keysSpan = (count: number, each: number): number => count * (each + size.line);
const clamp = (x: number, min: number, max: number): number => Math.max(min, Math.min(x, max));

/** Narrower landscape windows have no room for function keys beside both digits and display. */
const EXTENDED_FROM = 720;
/** From this height between the system's bars, the base panel has room for full-size rows. */
const ROOMY_FROM = 760;
const LARGEST_KEY = 64;

function useAppliedSettings(): void {
  const locale = useLocale();
  const { angleUnit, decimalPlaces, maxDigits } = useSettings();
  useEffect(applySettings, [locale, angleUnit, decimalPlaces, maxDigits]);
}

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [systemKeyboard, setSystemKeyboard] = useState(false);
  const toggleKeyboard = useCallback(() => setSystemKeyboard((shown) => !shown), []);
  const hideKeyboard = useCallback(() => setSystemKeyboard(false), []);
  const estimate = useCalculator(({ run }) =>
    run.state === 'confirming' ? run.estimatedDigits : undefined,
  );
  const untouched = useCalculator(({ draft, answer }) => draft.text === '' && !answer);
  useAppliedSettings();

  const landscape = width > height;
  const room = height - top - bottom;
  const dense = room < ROOMY_FROM;
  const extended = landscape && width >= EXTENDED_FROM;
  // A phone has no room for both keyboards and the result.
  const keypadShown = !systemKeyboard || Platform.OS === 'web';
  const keypadBox = landscape
    ? {
        width: extended ? clamp(width / 2, keysSpan(8.6, size.key), 560) : keysSpan(6, size.key),
        borderLeftWidth: size.line,
      }
    : {
        height: clamp(room * 0.37, keysSpan(5, size.key) + size.line, keysSpan(5, LARGEST_KEY)),
        borderTopWidth: size.line,
      };

  return (
    <Screen title={t('common.tabs.calculator')} hideHeader scroll={false} wide={landscape}>
      <View style={[styles.fill, landscape && styles.sideBySide]}>
        <View style={styles.fill}>
          <ScrollView
            style={styles.fill}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps="always"
          >
            <View
              style={[
                styles.field,
                !dense && top === 0 && styles.offEdge,
                !untouched && styles.grow,
                { backgroundColor: colors.surface, borderColor: colors.line },
              ]}
            >
              <ExpressionField systemKeyboard={systemKeyboard} onKeyboardHidden={hideKeyboard} />
              <Remarks />
            </View>
            {untouched ? <Examples /> : <ResultArea dense={dense} />}
          </ScrollView>
          <Toolbar systemKeyboard={systemKeyboard} onToggleKeyboard={toggleKeyboard} />
        </View>
        {keypadShown && (
          <View style={[keypadBox, { borderColor: colors.line }]}>
            <Keypad extended={extended} />
          </View>
        )}
      </View>
      <ConfirmLarge digits={estimate} onConfirm={confirm} onCancel={cancel} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  grow: { flexGrow: 1 },
  field: { borderBottomWidth: size.line },
  offEdge: { paddingTop: space.sm },
});
