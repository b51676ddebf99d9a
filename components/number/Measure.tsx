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
  /** Measures a fraction's two terms instead of its decimal. */
  terms?: boolean;
  countTestID?: string;
}

/** A whole part of more digits is too long to count by eye. */
const COUNTABLE = 15;

/** The dimension line of a value: its digits, or whether a short decimal is exact. */
export function Measure({
  summary,
  base,
  showBits,
  terms,
  countTestID,
}: MeasureProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  if (summary.kind === 'fraction' && terms) {
    const counts = { above: summary.numerator.count, below: summary.denominator.count };
    return <DimensionLine>{t('number.terms', counts)}</DimensionLine>;
  }
  if (summary.kind !== 'integer') {
    const { rounded, whole, fraction } = summary.decimal;
    const exact = summary.kind === 'fraction' && !rounded;
    const long = whole.count > COUNTABLE;
    const rounding = long ? t('number.inexact') : t('number.rounded', { count: fraction.length });
    return (
      <DimensionLine>
        {long && `${t('number.digits', { count: whole.count })} · `}
        {exact ? t('number.exact') : rounding}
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
