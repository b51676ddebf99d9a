import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useTheme } from '@/components/theme';
import { Column, Text, type Tone } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { spoken, worked, type Equation } from './formula';

/** The longest left side that the rest of a formula hangs from, as in `φ(n) = …`. */
const HANGING = 4;

function Term({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { fontScale } = useTheme();
  const [base, exponent] = text.split('^');
  return (
    <View style={styles.wrap}>
      <Text variant="number" tone={tone} style={styles.term}>
        {base}
      </Text>
      {exponent && (
        <Text
          variant="numberSmall"
          tone={tone}
          style={[styles.term, { top: -space.xs * fontScale }]}
        >
          {exponent}
        </Text>
      )}
    </View>
  );
}

/** Breaks before "=" where it can, and between terms where it must. */
function Line({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const { fontScale, advance } = useTheme();
  const spacing = { columnGap: advance('number') * 0.75 };
  const sides = text
    .replace(/gcd|lcm/g, (name) => t(`steps.${name as 'gcd' | 'lcm'}`))
    .split(/ (?==)/);
  // Large text and long numbers cannot spare the width.
  const roomy = fontScale < 1.5 && !/\d{20}/.test(text);
  const hangs = sides.length > 1 && sides[0].length <= HANGING && roomy;
  return (
    <View aria-hidden style={[styles.line, spacing]}>
      {hangs && <Term text={sides[0]} tone={tone} />}
      <View style={[styles.wrap, styles.rest, spacing]}>
        {sides.slice(hangs ? 1 : 0).map((side, i) => (
          <View key={i} style={[styles.wrap, spacing]}>
            {side.split(' ').map((term, j) => (
              <Term key={j} text={term} tone={tone} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

/** A formula in symbols and, beneath it, with its numbers in. A screen reader hears it in words. */
export function FormulaView(equation: Equation): ReactElement {
  const { t } = useTranslation();
  const { formula } = equation;
  const numbers = worked(equation);
  const lines = new Set([formula, worked(equation, String)]);
  return (
    <Column
      accessible
      role="math"
      aria-label={Array.from(lines, (line) => spoken(line, t)).join('. ')}
      $gap="xs"
    >
      {numbers !== formula && <Line text={formula} tone="muted" />}
      <Line text={numbers} tone="text" />
    </Column>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', maxWidth: '100%' },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  rest: { flex: 1 },
  term: { maxWidth: '100%' },
});
