import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { typeScale } from '@/components/theme';
import { Text } from '@/components/ui';

import { useColumns } from './useColumns';

const SIZES = ['hero', 'numberLarge', 'number', 'numberSmall'] as const;

interface MainFigureProps {
  text: string;
  muted?: boolean;
  testID: string;
}

/** A result in the largest size that keeps it on one line. One too long for any size wraps. */
export function MainFigure({ text, muted, testID }: MainFigureProps): ReactElement {
  const { columns, onLayout } = useColumns();
  return (
    <View onLayout={onLayout} style={styles.line}>
      <Text
        selectable
        variant={SIZES.find((size) => text.length <= columns(size)) ?? 'number'}
        tone={muted ? 'muted' : 'text'}
        testID={testID}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: typeScale.hero.line, justifyContent: 'center' },
});
