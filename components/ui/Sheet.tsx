import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { size, space } from '@/components/theme';

import { Column, Frame } from './layout';
import { Text } from './Text';

export interface SheetProps extends ViewProps {
  title?: string;
  /** The title's heading level. */
  level?: 2 | 3;
  keepCase?: boolean;
  /** A badge or a button at the end of the title block. */
  aside?: ReactNode;
  /** No padding or gaps, for rows that reach the outline. */
  flush?: boolean;
}

const TitleBlock = styled(View)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${space.sm}px;
  padding: ${space.xs}px ${space.md}px;
  background-color: ${({ theme }) => theme.colors.raised};
  border-bottom-width: ${size.line}px;
  border-color: ${({ theme }) => theme.colors.line};
`;

/** The app's one card. */
export function Sheet({
  title,
  level = 2,
  keepCase,
  aside,
  flush,
  children,
  ...props
}: SheetProps): ReactElement {
  return (
    <Frame {...props}>
      {title !== undefined && (
        <TitleBlock>
          <Text variant="heading" level={level} keepCase={keepCase} style={{ flexShrink: 1 }}>
            {title}
          </Text>
          {aside}
        </TitleBlock>
      )}
      {flush ? (
        children
      ) : (
        <Column $gap="md" style={{ padding: space.md }}>
          {children}
        </Column>
      )}
    </Frame>
  );
}
