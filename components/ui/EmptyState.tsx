import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { size, space } from '@/components/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  testID?: string;
  children?: ReactNode;
}

const Centre = styled(View)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${space.md}px;
  padding: ${space.xl}px;
`;

const DashedFrame = styled(View)`
  padding: ${space.xl}px;
  border: ${size.line}px dashed ${({ theme }) => theme.colors.line};
  border-radius: ${size.radius}px;
`;

export function EmptyState({
  icon,
  title,
  message,
  action,
  testID,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Centre testID={testID}>
      <DashedFrame>
        <Icon name={icon} tone="muted" size={40} />
      </DashedFrame>
      <Text variant="heading" level={2} align="center">
        {title}
      </Text>
      {message && (
        <Text tone="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="primary" />}
      {children}
    </Centre>
  );
}
