import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space, useTheme } from '@/components/theme';

import { Frame } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** What a closed Select shows, where the label is too long for it. */
  shortLabel?: string;
  spokenLabel?: string;
  testID?: string;
}

export interface ChoiceProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  testID?: string;
}

/** One of a few options, all in view. They wrap when text is large. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  keepCase,
  testID,
}: ChoiceProps<Value> & { keepCase?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Frame role="radiogroup" aria-label={label} testID={testID} style={styles.group}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            label={option.spokenLabel ?? option.label}
            testID={option.testID}
            accented={checked}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { borderColor: checked ? colors.accentInk : colors.hairline }]}
          >
            <Text variant="label" tone={checked ? 'onAccent' : 'text'} keepCase={keepCase}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Frame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: 0,
    // Each segment rules its left and top; the group's outline hides the outer ones.
    borderLeftWidth: size.line,
    borderTopWidth: size.line,
    marginLeft: -size.line,
    marginTop: -size.line,
  },
});
