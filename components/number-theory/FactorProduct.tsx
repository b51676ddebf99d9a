import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useNumberStyle, ValueView } from '@/components/number';
import { space, useTheme } from '@/components/theme';
import { Column, Row, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Factors } from '@/types/number-theory';
import { ELLIPSIS, MINUS, superscript } from '@/utils/format';
import { shorten } from '@/utils/format/shorten';

import { FactorTable } from './FactorTable';
import { primeText, spokenProduct, TERMS_SHOWN } from './words';

/** A product of up to this many characters is set large. */
const SHORT_PRODUCT = 18;
/** A prime of more characters may not fit a line. */
const ONE_LINE = 26;

/** Lets a long prime wrap after a grouping mark, and not in the middle of a group. */
const breakable = (text: string, fontScale: number): string =>
  text.length * fontScale > ONE_LINE ? text.replace(/[,.]/g, '$&\u200B') : text;

/** Prime powers as a product. A table lists them if they are many, and long primes stand apart. */
export function FactorProduct(found: Factors): ReactElement {
  const { t } = useTranslation();
  const style = useNumberStyle();
  const { fontScale } = useTheme();
  const { negative, factors, longPrimes } = found;
  const many = factors.length > TERMS_SHOWN;
  const terms = [
    ...(negative ? [`${MINUS}1`] : []),
    ...factors
      .slice(0, TERMS_SHOWN)
      .map(
        ([prime, exponent]) =>
          breakable(primeText(prime, style), fontScale) +
          (exponent > 1 ? superscript(exponent) : ''),
      ),
    ...(many ? [ELLIPSIS] : []),
  ];
  const variant = terms.join('·').length * fontScale > SHORT_PRODUCT ? 'number' : 'numberLarge';

  return (
    <Column $gap="md">
      <Row
        $wrap
        accessible
        // On the web only a role lets the label stand for the terms inside.
        role={Platform.OS === 'web' ? 'img' : undefined}
        aria-label={spokenProduct(found, t)}
        testID="factors"
      >
        {terms.map((term, at) => (
          <Row key={at} style={styles.term}>
            <Text variant={variant} style={styles.power}>
              {term}
            </Text>
            {at < terms.length - 1 && (
              <Text variant={variant} tone="muted" style={styles.times}>
                ·
              </Text>
            )}
          </Row>
        ))}
      </Row>
      {many && <FactorTable factors={factors} />}
      {longPrimes.map((value, at) => (
        <Column key={at} $gap="xs">
          <Text variant="label" tone="muted">
            {t('numberTheory.longPrime', { prime: shorten(value.recipe.expression) })}
          </Text>
          <ValueView value={value} name={t('numberTheory.prime')} testID="long-prime" />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  term: { maxWidth: '100%', alignItems: 'flex-end' },
  power: { flexShrink: 1, minWidth: 0 },
  times: { marginHorizontal: space.xs },
});
