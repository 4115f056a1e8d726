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

import { movementOf } from '../../catalog';
import { spacing, touch } from '../../theme';
import type { ItemChange } from '../../types/plan';
import type { RoutineItem } from '../../types/records';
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
  item: RoutineItem;
  index: number;
  last: boolean;
  drag: SharedValue<Drag | null>;
  onMeasure: (height: number) => void;
  onDrag: (offset: number) => void;
  onDrop: (offset: number) => void;
  onMove: (to: number) => void;
  onChange: (change: ItemChange) => void;
  onRemove: () => void;
}

export function DraftItem({ item, index, last, drag, ...handlers }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = movementOf(item);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationY }) => handlers.onDrag(translationY))
    .onEnd(({ translationY }, finished) => handlers.onDrop(finished ? translationY : 0));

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
        <Row>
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
          <View style={styles.far}>
            <IconButton
              icon="trash-can-outline"
              color="textSecondary"
              label={t('builder.remove', { name })}
              onPress={handlers.onRemove}
            />
          </View>
        </Row>
      </ItemCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md / 2 },
  handle: {
    width: touch.min,
    height: touch.main,
    alignItems: 'center',
    justifyContent: 'center',
  },
  far: { marginLeft: 'auto' },
});
