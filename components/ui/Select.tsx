import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { useTranslation } from '@/services/i18n';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Column } from './layout';
import type { ChoiceProps } from './Segmented';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of many options: a labelled field that opens a list. */
export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  testID,
}: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Column $gap="xs">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <Touchable
        label={chosen ? `${label}: ${chosen.spokenLabel ?? chosen.label}` : label}
        aria-expanded={open}
        disabled={disabled}
        testID={testID}
        onPress={() => setOpen(true)}
        style={[
          styles.row,
          styles.field,
          { borderColor: colors.line, backgroundColor: colors.surface },
        ]}
      >
        <Text style={styles.text}>{chosen?.shortLabel ?? chosen?.label}</Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      <Dialog
        visible={open}
        title={label}
        onClose={close}
        actions={<Button label={t('common.cancel')} onPress={close} />}
      >
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option === chosen}
              label={option.spokenLabel ?? option.label}
              testID={option.testID}
              onPress={() => {
                close();
                onChange(option.value);
              }}
              style={styles.row}
            >
              <Icon
                name={option === chosen ? 'radiobox-marked' : 'radiobox-blank'}
                tone={option === chosen ? 'accentInk' : 'muted'}
              />
              <Text style={styles.text}>{option.label}</Text>
            </Touchable>
          ))}
        </View>
      </Dialog>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  field: { paddingHorizontal: space.md, borderWidth: size.line },
  text: { flex: 1 },
});
