/** An item being built: dragged by its handle, or moved with buttons that a screen reader can use. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { itemMovement } from '../../catalog';
import type { DragScroll } from '../../hooks/builder/useListScroll';
import { markText } from '../../services/plan/wording';
import { spacing, targetSize } from '../../theme';
import type { ItemChange, PlanItem } from '../../types/plan';
import { ItemCard } from '../routine/ItemCard';
import { Icon, IconButton, Row } from '../ui';

export interface Drag {
  from: number;
  to: number;
  offset: number;
  /** Of the dragged item: how far the others move to make room. */
  height: number;
}

interface Props {
  item: PlanItem;
  index: number;
  last: boolean;
  /** The routine has no room for another item. */
  full: boolean;
  drag: SharedValue<Drag | null>;
  scroll: DragScroll;
  onMeasure: (height: number) => void;
  onDrag: (offset: number) => void;
  onDrop: (offset: number) => void;
  onMove: (to: number) => void;
  onChange: (change: ItemChange) => void;
  onRepeat: () => void;
  onRemove: () => void;
}

export function DraftItem({
  item,
  index,
  last,
  full,
  drag,
  scroll,
  ...handlers
}: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = itemMovement(item);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onStart((finger) => scroll.begin(finger, handlers.onDrag))
    .onUpdate((finger) => scroll.follow(finger))
    .onEnd((finger, finished) => {
      const offset = scroll.end(finger);
      handlers.onDrop(finished ? offset : 0);
    });

  const placed = useAnimatedStyle(() => {
    const held = drag.get();
    if (!held || held.from === index) {
      return { zIndex: held ? 1 : 0, transform: [{ translateY: held?.offset ?? 0 }] };
    }
    const passed =
      index >= Math.min(held.from, held.to) && index <= Math.max(held.from, held.to);
    const shift = passed ? Math.sign(held.from - index) * held.height : 0;
    return { zIndex: 0, transform: [{ translateY: withTiming(shift) }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => handlers.onMeasure(nativeEvent.layout.height)}
      style={[styles.item, placed]}
    >
      <ItemCard
        item={item}
        detail={item.gentler ? t('routine.gentler') : undefined}
        mark={markText(item.objections)}
        onChange={handlers.onChange}
        action={
          <GestureDetector gesture={pan}>
            <View
              role="img"
              aria-label={t('builder.drag', { name })}
              style={styles.handle}
            >
              <Icon name="drag" color="textSecondary" />
            </View>
          </GestureDetector>
        }
      >
        <Row gap="xs">
          <IconButton
            icon="arrow-up"
            label={t('builder.moveUp', { name })}
            disabled={index === 0}
            onPress={() => handlers.onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('builder.moveDown', { name })}
            disabled={last}
            onPress={() => handlers.onMove(index + 1)}
          />
          <Row gap="xs" style={styles.far}>
            <IconButton
              icon="content-copy"
              label={t('builder.repeat', { name })}
              disabled={full}
              onPress={handlers.onRepeat}
            />
            <IconButton
              icon="trash-can-outline"
              color="textSecondary"
              label={t('builder.remove', { name })}
              onPress={handlers.onRemove}
            />
          </Row>
        </Row>
      </ItemCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md / 2 },
  handle: {
    width: targetSize.min,
    height: targetSize.main,
    alignItems: 'center',
    justifyContent: 'center',
  },
  far: { marginLeft: 'auto' },
});
