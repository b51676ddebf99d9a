import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';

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
const VISIBLE_LINES = 3;
const PADDING = 6;

export function ExpressionField({
  systemKeyboard,
  onKeyboardHidden,
}: ExpressionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, type } = useTheme();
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

  const face = draft.text.length > LONGEST_LARGE ? type.number : type.numberLarge;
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
        testID: 'expression',
        'aria-label': t('calculator.expression'),
        placeholder: t('calculator.placeholder'),
        placeholderTextColor: colors.muted,
        cursorColor: colors.accentInk,
        selectionColor: colors.accentInk,
        multiline: true,
        autoCapitalize: 'none',
        autoComplete: 'off',
        autoCorrect: false,
        spellCheck: false,
        smartInsertDelete: false,
        disableFullscreenUI: true,
        enterKeyHint: 'done',
      }}
    />
  );
}
