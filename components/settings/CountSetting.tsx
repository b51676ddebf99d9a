import { useState, type ReactElement } from 'react';

import { NumberField } from '@/components/number/NumberField';
import { useTranslation } from '@/services/i18n';
import {
  DECIMAL_PLACES_RANGE,
  MAX_DIGITS_RANGE,
  settingRules,
  updateSettings,
  useLocale,
  useSettings,
} from '@/services/settings';
import { formatCount } from '@/utils/format';

const RANGES = { maxDigits: MAX_DIGITS_RANGE, decimalPlaces: DECIMAL_PLACES_RANGE };

/** Digits, bare or grouped in threes. */
function readCount(text: string): number {
  return /^(\d+|[1-9]\d{0,2}([.,\s]\d{3})+)$/.test(text.trim())
    ? Number(text.replace(/\D/g, ''))
    : NaN;
}

/** A valid number applies as it is typed. An invalid one is pointed out on leaving the field. */
export function CountSetting({ name }: { name: keyof typeof RANGES }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const value = useSettings((settings) => settings[name]);
  const [typed, setTyped] = useState<string>();
  const [refused, setRefused] = useState(false);
  const figures = {
    min: formatCount(RANGES[name].min, locale),
    max: formatCount(RANGES[name].max, locale),
    value: formatCount(value, locale),
  };
  const isValid = (text: string): boolean => settingRules[name].safeParse(readCount(text)).success;
  return (
    <NumberField
      digitsOnly
      testID={name}
      label={t(`settings.${name}.label`)}
      hint={t(`settings.${name}.hint`, figures)}
      error={refused ? t('settings.outOfRange', figures) : undefined}
      value={typed ?? String(value)}
      onChangeText={(text) => {
        setTyped(text);
        setRefused(readCount(text) > RANGES[name].max);
        if (isValid(text)) void updateSettings({ [name]: readCount(text) });
      }}
      onBlur={() =>
        typed === undefined || isValid(typed) ? setTyped(undefined) : setRefused(true)
      }
    />
  );
}
