import { useState, type ReactElement } from 'react';

import { NumberField } from '@/components/number';
import { IconButton } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

interface RowPickerProps {
  what: 'row' | 'block';
  total: number;
  /** From 0. */
  index: number;
  onChange: (index: number) => void;
  testID: string;
}

/** Chooses a row of the table above it, by number or one at a time. */
export function RowPicker({ what, total, index, onChange, testID }: RowPickerProps): ReactElement {
  const { t } = useTranslation();
  const [unusable, setUnusable] = useState<string>();

  function choose(next: number): void {
    setUnusable(undefined);
    onChange(next);
  }

  function type(text: string): void {
    const number = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
    if (number >= 1 && number <= total) choose(number - 1);
    else setUnusable(text);
  }

  const step = (direction: 'previous' | 'next', to: number): ReactElement => (
    <IconButton
      icon={direction === 'next' ? 'chevron-right' : 'chevron-left'}
      label={t(`rsa.table.${direction}`, { what: t(`rsa.table.${what}`) })}
      testID={`${testID}-${direction}`}
      disabled={to < 0 || to >= total}
      onPress={() => choose(to)}
    />
  );

  return (
    <NumberField
      digitsOnly
      selectTextOnFocus
      label={t(`rsa.table.${what}Of`, { total })}
      value={unusable ?? String(index + 1)}
      error={unusable ? t('rsa.table.range', { total }) : undefined}
      onChangeText={type}
      testID={testID}
      trailing={
        <>
          {step('previous', index - 1)}
          {step('next', index + 1)}
        </>
      }
    />
  );
}
