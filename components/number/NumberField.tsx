import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui';
import { useFailureText } from '@/services/i18n';
import type { Failure } from '@/types/errors';

export interface NumberFieldProps extends Omit<TextFieldProps, 'error' | 'mono'> {
  error?: Failure | string;
  /** For a plain count, such as months: brings up the digit pad. */
  digitsOnly?: boolean;
}

/**
 * The phones' decimal pads lack the slash and the caret, and offer the device's decimal mark, which
 * may not be the app's. These keyboards open with digits in view and have every sign.
 */
const EXPRESSION_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

/** What any input that takes an expression asks of the keyboard. */
export const NUMBER_INPUT = {
  keyboardType: EXPRESSION_KEYBOARD,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** A tool's input: a number, or an expression such as 2^127-1. A job reads its text. */
export function NumberField({ error, digitsOnly, ...props }: NumberFieldProps): ReactElement {
  const failureText = useFailureText();
  return (
    <TextField
      mono
      {...NUMBER_INPUT}
      {...(digitsOnly && { keyboardType: 'number-pad' })}
      {...props}
      error={typeof error === 'object' ? failureText(error) : error}
    />
  );
}
