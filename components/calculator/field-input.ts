import type { RefObject } from 'react';
import type { TextInput, TextInputProps, TextStyle } from 'react-native';

import type { Draft, Range } from '@/services/calculator';

/** What the phone's field and the browser's are both given. */
export interface FieldInputProps {
  ref: RefObject<TextInput | null>;
  draft: Draft;
  /** The text at fault. */
  fault?: Range;
  systemKeyboard: boolean;
  maxHeight: number;
  textStyle: TextStyle;
  inputProps: TextInputProps;
}
