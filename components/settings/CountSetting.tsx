import type { ReactElement } from 'react';

import { NumberField } from '@/components/number/NumberField';
import { runInline } from '@/services/engine';
import { useTranslation } from '@/services/i18n';
import { DECIMAL_PLACES_RANGE, MAX_DIGITS_RANGE, useLocale } from '@/services/settings';
import type { Locale } from '@/types/value';
import { formatCount } from '@/utils/format';

import { useTypedSetting } from './useTypedSetting';

const RANGES = { maxDigits: MAX_DIGITS_RANGE, decimalPlaces: DECIMAL_PLACES_RANGE };

/** A whole number, written in any way that the Calculator reads. */
function readCount(text: string, locale: Locale): number | undefined {
  const outcome = runInline('evaluate', { text, locale, angle: 'deg', places: 1 });
  const summary = outcome?.state === 'done' ? outcome.output.summary : undefined;
  if (summary?.kind !== 'integer' || summary.negative) return undefined;
  return Number(summary.digits[10].head);
}

export function CountSetting({ name }: { name: keyof typeof RANGES }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { value, refused, field } = useTypedSetting(name, (text) => readCount(text, locale));
  const { min, max } = RANGES[name];
  const figures = {
    min: formatCount(min, locale),
    max: formatCount(max, locale),
    value: formatCount(value, locale),
  };
  // More digits cannot mend a number that is too large, so it is pointed out at once.
  const wrong = refused || Number(field.value) > max;
  return (
    <NumberField
      {...field}
      digitsOnly
      testID={name}
      label={t(`settings.${name}.label`)}
      hint={t(`settings.${name}.hint`, figures)}
      error={wrong ? t('settings.outOfRange', figures) : undefined}
    />
  );
}
