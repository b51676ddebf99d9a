import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';

import { NUMBER_INPUT } from '@/components/number';
import { space, useTheme } from '@/components/theme';
import { useCalculator } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';

import { FieldInput } from './FieldInput';

interface ExpressionFieldProps {
  systemKeyboard: boolean;
  onKeyboardHidden: () => void;
}

/** Longer text is set smaller. */
const LONGEST_LARGE = 42;
/** So is any text that the user has enlarged by this much. */
const ENLARGED = 1.4;
const VISIBLE_LINES = 3;
const PADDING = space.xs;

export function ExpressionField({
  systemKeyboard,
  onKeyboardHidden,
}: ExpressionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, type, fontScale } = useTheme();
  const draft = useCalculator((state) => state.draft);
  const entered = useCalculator((state) => state.entered);
  const fault = useCalculator(({ run }) => (run.state === 'failed' ? run.range : undefined));
  const input = useRef<TextInput>(null);

  // A field decides whether to raise the system keyboard as it takes the focus.
  useFocusEffect(
    useCallback(() => {
      const field = input.current;
      const frame = requestAnimationFrame(() => field?.focus());
      return () => {
        cancelAnimationFrame(frame);
        field?.blur();
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps
    }, [systemKeyboard]),
  );

  useEffect(() => {
    if (!systemKeyboard) return;
    // The blur above can itself be reported as a hide, before the keyboard has come up.
    let raised = false;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => (raised = true)),
      Keyboard.addListener('keyboardDidHide', () => raised && onKeyboardHidden()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [systemKeyboard, onKeyboardHidden]);

  const small = draft.text.length > LONGEST_LARGE || fontScale >= ENLARGED;
  const face = small ? type.number : type.numberLarge;
  return (
    <FieldInput
      ref={input}
      draft={draft}
      fault={fault}
      systemKeyboard={systemKeyboard}
      maxHeight={VISIBLE_LINES * type.number.lineHeight + 2 * PADDING}
      textStyle={{
        ...face,
        color: entered ? colors.muted : colors.text,
        paddingHorizontal: space.md,
        paddingVertical: PADDING,
      }}
      inputProps={{
        ...NUMBER_INPUT,
        // Android's keyboard for expressions is a password's, which keeps the text on one line.
        keyboardType: Platform.select({ ios: NUMBER_INPUT.keyboardType }),
        testID: 'expression',
        'aria-label': t('calculator.expression'),
        placeholder: t('calculator.placeholder'),
        placeholderTextColor: colors.muted,
        cursorColor: colors.accentInk,
        // iOS thins this colour for the selection itself. Android paints it as it is given.
        selectionColor: Platform.OS === 'android' ? colors.pressed : colors.accentInk,
        selectionHandleColor: colors.accentInk,
        multiline: true,
        smartInsertDelete: false,
        disableFullscreenUI: true,
        enterKeyHint: 'done',
      }}
    />
  );
}
