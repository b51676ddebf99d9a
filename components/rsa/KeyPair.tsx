import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken, VisibilityBadge } from '@/components/steps';
import { space, useTheme } from '@/components/theme';
import { Column, Frame, Row, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { KeyNumbers } from '@/types/rsa';
import { shorten } from '@/utils/format/shorten';

/** A shortened number and the padding around it. */
const NARROWEST = 130;
/** The digits that fit on one line with their name. */
const BESIDE_NAME = 9;

export function KeyPair({ numbers }: { numbers: KeyNumbers }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();

  const half = (kind: 'public' | 'private', exponent: 'e' | 'd'): ReactElement => (
    <Frame testID={`rsa-key-${kind}`} style={[styles.half, { flexBasis: NARROWEST * fontScale }]}>
      <Text variant="label" level={3}>
        {t(`rsa.step.keys.${kind}`)}
      </Text>
      <Row>
        <VisibilityBadge visibility={kind === 'public' ? 'public' : 'secret'} />
      </Row>
      {(['n', exponent] as const).map((name) => (
        <Column
          key={name}
          accessible
          role="math"
          aria-label={spoken(`${name} = ${numbers[name]}`, t)}
        >
          <Text variant="numberSmall" aria-hidden>
            {`${name} =${numbers.n.length > BESIDE_NAME ? '\n' : ' '}${shorten(numbers[name])}`}
          </Text>
        </Column>
      ))}
    </Frame>
  );

  return (
    <View style={styles.pair}>
      {half('public', 'e')}
      {half('private', 'd')}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexShrink: 1, gap: space.sm, padding: space.sm },
});
