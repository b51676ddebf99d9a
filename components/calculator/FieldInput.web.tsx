import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, TextInput, type TextStyle } from 'react-native';

import { select, textChanged } from '@/services/calculator';

import type { FieldInputProps } from './field-input';
import { MarkedText } from './MarkedText';
import { useBrowserInput } from './useBrowserInput';

/**
 * A textarea can neither colour part of its text nor grow with it. So the text is drawn beneath
 * it, and the textarea, with invisible letters, supplies the cursor and the selection.
 */
export function FieldInput({
  ref,
  draft,
  fault,
  systemKeyboard,
  maxHeight,
  textStyle,
  inputProps,
}: FieldInputProps): ReactElement {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useBrowserInput(input);

  const caret = { caretColor: inputProps.cursorColor } as TextStyle;
  return (
    <ScrollView
      ref={scroller}
      style={{ maxHeight }}
      onContentSizeChange={() => {
        if (draft.selection.end === draft.text.length) {
          scroller.current?.scrollToEnd({ animated: false });
        }
      }}
    >
      <Text aria-hidden style={textStyle}>
        <MarkedText draft={draft} fault={fault} />
        {'\u200B'}
      </Text>
      <TextInput
        {...inputProps}
        ref={input}
        value={draft.text}
        selection={draft.selection}
        inputMode={systemKeyboard ? 'text' : 'none'}
        onChangeText={(text) => textChanged(text, input.current?.selectionEnd ?? text.length)}
        onSelectionChange={({ nativeEvent }) => select(nativeEvent.selection)}
        style={[textStyle, StyleSheet.absoluteFill, styles.input, caret]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  input: { color: 'transparent', overflow: 'hidden', outlineWidth: 0 },
});
