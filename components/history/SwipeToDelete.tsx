import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { space } from '@/components/theme';
import { Icon, Row, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

interface SwipeToDeleteProps {
  /** Resolves to false if the entry stays, and the row then slides back. */
  onDelete: () => Promise<boolean>;
  /** True from the start of a drag until the row is back in place. */
  draggedRef: RefObject<boolean>;
  children: ReactNode;
}

/** How far a row is dragged before letting go deletes it. */
const DELETE_DRAG = 96;

export function SwipeToDelete({
  onDelete,
  draggedRef,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DRAG}
      onSwipeableOpenStartDrag={() => void (draggedRef.current = true)}
      onSwipeableClose={() => void (draggedRef.current = false)}
      onSwipeableWillOpen={() => void onDelete().then((gone) => gone || swipeable.current?.close())}
      renderRightActions={() => (
        <Row $grow $gap="sm" $justify="flex-end" aria-hidden style={styles.behind}>
          <Icon name="delete-outline" tone="danger" />
          <Text variant="label" tone="danger">
            {t('history.delete')}
          </Text>
        </Row>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ behind: { paddingHorizontal: space.lg } });
