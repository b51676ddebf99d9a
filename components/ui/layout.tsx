import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { size, space } from '@/components/theme';

type Gap = keyof typeof space;
type Justify = 'space-between' | 'center' | 'flex-end';

/** Children one under another. */
export const Column = styled(View)<{ $gap?: Gap; $grow?: boolean }>`
  gap: ${({ $gap }) => ($gap ? space[$gap] : 0)}px;
  ${({ $grow }) => ($grow ? 'flex: 1; min-width: 0px;' : '')}
`;

/** Children side by side, centred on one line unless they `$wrap`. */
export const Row = styled(Column)<{ $wrap?: boolean; $justify?: Justify }>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  justify-content: ${({ $justify }) => $justify ?? 'flex-start'};
`;

/** The hairline between rows of a sheet. */
export const Rule = styled(View)`
  height: ${size.line}px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;

/** An outlined surface, with no padding of its own. */
export const Frame = styled(View)`
  border: ${size.line}px solid ${({ theme }) => theme.colors.line};
  border-radius: ${size.radius}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
