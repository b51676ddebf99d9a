import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, TextInput, type TextStyle } from 'react-native';

import { space } from '@/components/theme';
import { select, textChanged } from '@/services/calculator';

import type { FieldInputProps } from './field-input';
import { MarkedText } from './MarkedText';
import { showCharacter } from './show-character';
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

  // A browser follows the cursor only when it moved the cursor itself.
  useEffect(() => {
    const before = Math.max(0, draft.selection.end - 1);
    const frame = requestAnimationFrame(() => {
      if (!scroller.current || draft.selection.start < draft.selection.end) return;
      showCharacter(scroller.current.getScrollableNode(), before, space.xs);
    });
    return () => cancelAnimationFrame(frame);
  }, [draft]);

  // The caret shows the focus. Only an inline style outranks the page's focus ring.
  const caret = { caretColor: inputProps.cursorColor, outlineWidth: 0 } as TextStyle;
  return (
    <ScrollView ref={scroller} style={{ maxHeight, flexGrow: 0 }}>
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
  input: { color: 'transparent', overflow: 'hidden' },
});
