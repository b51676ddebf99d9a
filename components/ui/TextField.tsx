import { useEffect, useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { announce } from '@/services/device/announce';

import { Column, Frame } from './layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  spokenLabel?: string;
  /** For a grid of fields whose position says what they are. */
  hideLabel?: boolean;
  keepCase?: boolean;
  hint?: string;
  /** Takes the hint's place, and is announced. */
  error?: string;
  mono?: boolean;
  /** A unit or a button inside the field's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The error's testID is the field's with `-error` added. */
export function TextField({
  label,
  spokenLabel = label,
  hideLabel,
  keepCase,
  hint,
  error,
  mono,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, type, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  const { fontFamily, fontSize } = type[mono ? 'number' : 'body'];
  const restingColor = focused ? colors.accentInk : colors.line;

  useEffect(() => {
    if (error) announce(`${spokenLabel}: ${error}`);
  }, [error, spokenLabel]);

  return (
    <Column $gap="xs">
      {!hideLabel && (
        <Text variant="label" tone="muted" keepCase={keepCase} aria-hidden>
          {label}
        </Text>
      )}
      <Frame style={[styles.box, { borderColor: error ? colors.danger : restingColor }]}>
        <TextInput
          aria-label={spokenLabel}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accentInk}
          keyboardAppearance={scheme}
          disableFullscreenUI
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
        />
        {trailing}
      </Frame>
      {note ? (
        <Text
          id={noteId}
          variant="small"
          tone={error ? 'danger' : 'muted'}
          testID={error && props.testID ? `${props.testID}-error` : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
