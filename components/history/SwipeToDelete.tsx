import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { space } from '@/components/theme';
import { Icon, Row, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

interface SwipeToDeleteProps {
  /** If the row is still there when this ends, it slides back. */
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** A drag starts after this much, unless it has gone as far up or down, which is a scroll. */
const SLACK = 12;
/** How far a row is dragged before letting go deletes it. */
const DELETE_DRAG = 96;
const SLIDE = { duration: 150, useNativeDriver: Platform.OS !== 'web' };

function Backdrop(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $gap="sm" $justify="flex-end" aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
      <Icon name="delete-outline" tone="danger" />
      <Text variant="label" tone="danger">
        {t('history.delete')}
      </Text>
    </Row>
  );
}

/** One gesture and one value a row. The library's Swipeable is too slow to mount for a long list. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const [dragging, setDragging] = useState(false);

  // A browser ends a drag with a click, which must not press the control that it began on.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || !dragging) return;
    const swallow = (click: Event): void => click.stopPropagation();
    window.addEventListener('click', swallow, { capture: true, once: true });
    return () => window.removeEventListener('click', swallow, { capture: true });
  }, [dragging]);

  const pan = useMemo(() => {
    const slideBack = (): void =>
      Animated.timing(offset, { ...SLIDE, toValue: 0 }).start(
        ({ finished }) => finished && setDragging(false),
      );
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(-SLACK)
      .failOffsetY([-SLACK, SLACK])
      .onStart(() => setDragging(true))
      .onUpdate(({ translationX }) => offset.setValue(Math.min(0, translationX)))
      .onEnd(({ translationX }, released) => {
        if (!released || translationX > -DELETE_DRAG) return slideBack();
        void onDelete().then(slideBack);
      });
  }, [offset, onDelete]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {dragging && <Backdrop />}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ behind: { paddingHorizontal: space.lg } });
