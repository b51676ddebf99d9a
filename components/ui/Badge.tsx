import type { ReactElement } from 'react';

import { size, space, useTheme } from '@/components/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: 'muted' | 'danger' | 'success';
  icon?: IconName;
  maxFontSizeMultiplier?: number;
  testID?: string;
}

/** A stamp such as "secret" or "rounded". */
export function Badge({ label, tone = 'muted', icon, testID, ...text }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      $gap="xs"
      testID={testID}
      style={{
        maxWidth: '100%',
        paddingHorizontal: space.sm,
        borderWidth: size.line,
        borderRadius: size.radius,
        borderColor: colors[tone],
      }}
    >
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text {...text} variant="label" tone={tone} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
}
