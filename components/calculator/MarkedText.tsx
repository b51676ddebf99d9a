import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import { inkOn, useTheme } from '@/components/theme';
import { foldRanges, type Draft, type Range } from '@/services/calculator';

/** The draft's text, with its folds and the text at fault marked. It inherits its type. */
export function MarkedText({ draft, fault }: { draft: Draft; fault?: Range }): ReactElement {
  const { colors } = useTheme();
  const atFault: TextStyle = { backgroundColor: colors.danger, color: inkOn(colors.danger) };
  const folded: TextStyle = { backgroundColor: colors.raised };
  const marks = [
    ...(fault ? [fault] : []),
    ...foldRanges(draft).filter(({ start }) => start !== fault?.start),
  ].sort((a, b) => a.start - b.start);
  return (
    <>
      {marks.map((mark, index) => (
        <Text key={mark.start}>
          {draft.text.slice(marks[index - 1]?.end ?? 0, mark.start)}
          <Text
            testID={mark === fault ? 'error-position' : undefined}
            style={mark === fault ? atFault : folded}
          >
            {draft.text.slice(mark.start, mark.end)}
          </Text>
        </Text>
      ))}
      {draft.text.slice(marks.at(-1)?.end ?? 0)}
    </>
  );
}
