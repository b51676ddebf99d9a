import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { size, space, useTheme, type TextVariant } from '@/components/theme';

export interface Columns {
  onLayout(event: LayoutChangeEvent): void;
  /** How many monospaced characters fit across, after `reserved` points. */
  columns(variant: TextVariant, reserved?: number): number;
}

/** Measures a view in characters. Until it has been laid out, it guesses from the window. */
export function useColumns(): Columns {
  const { advance } = useTheme();
  const guess = Math.min(useWindowDimensions().width, size.content) - 2 * space.xxl;
  const [measured, setMeasured] = useState<number>();
  return {
    // A screen in a hidden tab reports no width.
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width),
    columns(variant, reserved = 0) {
      // Android and Linux round each character's advance to whole pixels.
      const exact = advance(variant);
      const widest = Math.max(exact, Math.round(exact));
      return Math.max(4, Math.floor(((measured ?? guess) - reserved - 1) / widest));
    },
  };
}
