import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useTranslation } from '@/services/i18n';
import { useLocale } from '@/services/settings';
import type { Base, ValueSummary } from '@/types/value';
import { formatCount } from '@/utils/format';

import { DimensionLine } from './DimensionLine';

export interface MeasureProps {
  summary: ValueSummary;
  base: Base;
  /** Adds the count of bits to the count of digits. */
  showBits?: boolean;
  countTestID?: string;
}

/** The dimension line of a value: an integer's digits, or whether a decimal is exact. */
export function Measure({ summary, base, showBits, countTestID }: MeasureProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  if (summary.kind !== 'integer') {
    const { rounded, fraction } = summary.decimal;
    const exact = summary.kind === 'fraction' && !rounded;
    return (
      <DimensionLine>
        {exact ? t('number.exact') : t('number.rounded', { count: fraction.length })}
      </DimensionLine>
    );
  }
  const { count } = summary.digits[base];
  return (
    <DimensionLine>
      {showBits && base !== 2 && `${t('number.bits', { count: summary.digits[2].count })} · `}
      <Text testID={countTestID}>{formatCount(count, locale)}</Text>
      {`\u00A0${t(base === 2 ? 'number.bitUnit' : 'number.digitUnit', { count })}`}
    </DimensionLine>
  );
}
