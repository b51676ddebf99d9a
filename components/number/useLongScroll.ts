import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { MAX_RANGE, positionAt, scrolledTo, type ScrollPosition } from '@/utils/format';

export interface LongScroll {
  contentHeight: number;
  /** The row at the top of the view. */
  topRow: number;
  /** How far above its own place each row is drawn. */
  shift: number;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToRow(row: number): void;
}

/** Drives a scroll view over more rows than it could hold; utils/format/scroll-map says how. */
export function useLongScroll(
  view: RefObject<ScrollView | null>,
  rowCount: number,
  rowHeight: number,
  viewHeight: number,
): LongScroll {
  const range = Math.max(0, rowCount * rowHeight - viewHeight);
  const position = useRef<ScrollPosition>({ top: 0, shift: 0 });
  const [topRow, setTopRow] = useState(0);
  const [shift, setShift] = useState(0);

  const moveTo = useCallback(
    (next: ScrollPosition, reportedTop?: number) => {
      position.current = next;
      if (next.top !== reportedTop) view.current?.scrollTo({ y: next.top, animated: false });
      setTopRow(Math.max(0, Math.floor((next.top + next.shift) / rowHeight)));
      setShift(next.shift);
    },
    [rowHeight, view],
  );

  return {
    contentHeight: Math.min(rowCount * rowHeight, MAX_RANGE + viewHeight),
    topRow,
    shift,
    onScroll: ({ nativeEvent: { contentOffset } }) =>
      moveTo(scrolledTo(contentOffset.y, position.current, range), contentOffset.y),
    scrollToRow: (row) => moveTo(positionAt(row * rowHeight, range)),
  };
}
