import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { space } from '@/components/theme';

import { Column } from './layout';
import { useReducedMotion } from './useReducedMotion';

interface RevealProps {
  /** The page's, of which this is a direct child. */
  scrollRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** Scrolls the page to its children when it mounts. Give it a new key to scroll again. */
export function Reveal({ scrollRef, children }: RevealProps): ReactElement {
  const animated = !useReducedMotion();
  const revealed = useRef(false);

  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    if (revealed.current) return;
    revealed.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - space.sm, animated });
  }

  return (
    <Column $gap="lg" onLayout={reveal}>
      {children}
    </Column>
  );
}
