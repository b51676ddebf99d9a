import type { ReactElement, ReactNode } from 'react';

import { Column, Text } from '@/components/ui';

/** A visible label over a control that already has a spoken one. */
export function Labelled({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column $gap="xs">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      {children}
    </Column>
  );
}
