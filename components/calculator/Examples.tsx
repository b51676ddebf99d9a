import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useTheme } from '@/components/theme';
import { ExampleChips, Text } from '@/components/ui';
import { putText } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';

/** None has a decimal mark or a separator, so they read the same in every language. */
const EXAMPLES = ['2^100000', '10000!', '1/3+1/7', '0xFF×256', '√(2)', 'fib(1000)'];

/** What the display holds before the first calculation. */
export const Examples = memo(function Examples(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View testID="examples" style={[styles.frame, { borderColor: colors.line }]}>
      <Text variant="heading" level={2} align="center">
        {t('calculator.empty.title')}
      </Text>
      <Text variant="small" tone="muted" align="center">
        {t('calculator.empty.message')}
      </Text>
      <View style={styles.examples}>
        <ExampleChips centred expressions={EXAMPLES} onChoose={putText} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    margin: space.sm,
    marginBottom: 0,
    padding: space.sm,
    borderWidth: size.line,
    borderRadius: size.radius,
    borderStyle: 'dashed',
  },
  examples: { marginTop: space.sm },
});
