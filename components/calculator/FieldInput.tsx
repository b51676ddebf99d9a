import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Text, TextInput, type TextInputChangeEvent } from 'react-native';

import {
  LONGEST_SHOWN,
  resumeEditing,
  select,
  submit,
  textChanged,
  useCalculator,
  type Range,
} from '@/services/calculator';

import type { FieldInputProps } from './field-input';
import { MarkedText } from './MarkedText';
import { completePaste } from './paste';

/** The system cuts a paste here, before it can lay out millions of characters. */
const MAX_LENGTH = 2 * LONGEST_SHOWN;
/** The native field echoes each cursor that it is given, late enough to undo the next key's. */
const ECHO_MS = 150;

export function FieldInput({
  ref,
  draft,
  fault,
  systemKeyboard,
  maxHeight,
  textStyle,
  inputProps,
}: FieldInputProps): ReactElement {
  const changedAt = useRef(0);
  useLayoutEffect(() => {
    changedAt.current = performance.now();
  }, [draft.text]);

  // The native field keeps an edit that was not taken, such as "=", until its children change.
  // So each refusal changes a style that draws nothing. An empty text has no style to change.
  const [refusals, setRefusals] = useState(0);
  useLayoutEffect(() => {
    if (refusals > 0 && useCalculator.getState().draft.text === '') ref.current?.clear();
  }, [refusals, ref]);

  function onSelection(selection: Range): void {
    if (performance.now() - changedAt.current > ECHO_MS) select(selection);
  }

  function onChange({ nativeEvent }: TextInputChangeEvent): void {
    // Both platforms send the selection with a change, though the type leaves it out.
    const { text, selection } = nativeEvent as typeof nativeEvent & { selection: Range };
    // iOS can report a move of the cursor as a change too.
    if (text === useCalculator.getState().draft.text) return onSelection(selection);
    changedAt.current = performance.now();
    if (text.length < MAX_LENGTH) textChanged(text, selection.end);
    else void completePaste(text.slice(draft.selection.start, selection.end));
    const kept = useCalculator.getState().draft.text;
    if (kept === draft.text && kept !== text) setRefusals((count) => count + 1);
  }

  return (
    <TextInput
      {...inputProps}
      ref={ref}
      selection={draft.selection}
      maxLength={MAX_LENGTH}
      showSoftInputOnFocus={systemKeyboard}
      submitBehavior="submit"
      onSubmitEditing={submit}
      onPressIn={resumeEditing}
      onChange={onChange}
      onSelectionChange={({ nativeEvent }) => onSelection(nativeEvent.selection)}
      style={[textStyle, { maxHeight }]}
    >
      <Text style={{ textDecorationColor: refusals % 2 ? 'white' : 'black' }}>
        <MarkedText draft={draft} fault={fault} />
      </Text>
    </TextInput>
  );
}
