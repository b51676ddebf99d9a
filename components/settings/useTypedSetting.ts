import { useState } from 'react';

import { settingRules, updateSettings, useSettings } from '@/services/settings';
import type { Settings } from '@/types/settings';

interface TypedSetting<Value> {
  value: Value;
  /** The field was left holding text that is no value. */
  refused: boolean;
  field: { value: string; onChangeText: (text: string) => void; onBlur: () => void };
}

/**
 * A setting that is typed. Valid text applies at once, because iOS's digit pad has no key to end
 * on. Invalid text brings back the value from before the typing, so 501 does not leave 50 behind.
 */
export function useTypedSetting<Name extends 'accentColor' | 'maxDigits' | 'decimalPlaces'>(
  name: Name,
  read: (text: string) => unknown,
): TypedSetting<Settings[Name]> {
  type Value = Settings[Name];
  const value = useSettings((settings): Value => settings[name]);
  const [last, setEdit] = useState<
    { text: string; before: Value; applied: Value; valid: boolean; left?: boolean } | undefined
  >();
  // A change made elsewhere, as by a swatch, ends the typing.
  if (last && last.applied !== value) setEdit(undefined);
  const edit = last?.applied === value ? last : undefined;

  function onChangeText(text: string): void {
    const before = edit?.before ?? value;
    const parsed = settingRules[name].safeParse(read(text));
    const applied = parsed.success ? (parsed.data as Value) : before;
    setEdit({ text, before, applied, valid: parsed.success });
    void updateSettings({ [name]: applied });
  }

  return {
    value,
    refused: Boolean(edit?.left),
    field: {
      value: edit?.text ?? String(value),
      onChangeText,
      onBlur: () => setEdit(edit && !edit.valid ? { ...edit, left: true } : undefined),
    },
  };
}
