/** A dot on a stalk with its label. She drags the label, so her finger is off the spot. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  moveOnPhoto,
  type Placement,
  pointInBox,
} from '../../../services/posture/geometry';
import {
  DOT_SIZE,
  LABEL_SIZE,
  type LabelSide,
  STALK_LENGTH,
} from '../../../services/posture/labels';
import { corners, targetSize } from '../../../theme';
import type { Landmark, Landmarks, Point, Size } from '../../../types/posture';
import { Text, Touchable } from '../../ui';
import { ink } from '../ink';

/** From the middle of the dot to the near edge of its label. */
const GAP = DOT_SIZE / 2 + STALK_LENGTH;

/** Each puts the middle of the dot at the handle's origin. */
const LAYOUTS = {
  left: {
    direction: 'row-reverse',
    top: -targetSize.min / 2,
    left: -GAP - LABEL_SIZE.width,
  },
  right: { direction: 'row', top: -targetSize.min / 2, left: -DOT_SIZE / 2 },
  above: {
    direction: 'column-reverse',
    top: -GAP - LABEL_SIZE.height,
    left: -LABEL_SIZE.width / 2,
  },
  below: { direction: 'column', top: -DOT_SIZE / 2, left: -LABEL_SIZE.width / 2 },
} as const;

interface Props {
  dot: Landmark;
  labelSide: LabelSide;
  chosen: boolean;
  live: SharedValue<Landmarks>;
  photo: Size;
  placement: Placement;
  onChoose: (dot: Landmark) => void;
  onMove: (dot: Landmark, to: Point) => void;
}

export function DotHandle({
  dot,
  labelSide,
  chosen,
  live,
  photo,
  placement,
  onChoose,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = t(`posture.dots.names.${dot}`);
  const { direction, top, left } = LAYOUTS[labelSide];
  const isUpright = labelSide === 'above' || labelSide === 'below';

  // Measured from the first touch: a pan's own translation leaves out its first stretch.
  const grip = useSharedValue({ finger: { x: 0, y: 0 }, dot: { x: 0, y: 0 } });
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      grip.set({ finger: { x: absoluteX, y: absoluteY }, dot: live.get()[dot] });
      scheduleOnRN(onChoose, dot);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const start = grip.get();
      const by = {
        x: (absoluteX - start.finger.x) / placement.scale,
        y: (absoluteY - start.finger.y) / placement.scale,
      };
      live.set({ ...live.get(), [dot]: moveOnPhoto(start.dot, by, photo) });
    })
    .onEnd(() => scheduleOnRN(onMove, dot, live.get()[dot]));

  const position = useAnimatedStyle(() => {
    const { x, y } = pointInBox(live.get()[dot], placement);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const color = chosen ? ink.highlight : ink.mark;
  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[styles.handle, { top, left }, chosen && styles.onTop, position]}
      >
        <Touchable
          role="radio"
          aria-label={name}
          aria-checked={chosen}
          onPress={() => onChoose(dot)}
          style={[styles.parts, { flexDirection: direction }]}
        >
          <View style={[styles.ring, { borderColor: color }]} />
          <View
            style={[
              styles.stalk,
              isUpright && styles.uprightStalk,
              { backgroundColor: color },
            ]}
          />
          <View style={[styles.label, chosen && styles.chosenLabel]}>
            <Text
              preset="small"
              align="center"
              maxScale={1}
              style={{ color: chosen ? ink.dark : ink.mark }}
            >
              {name}
            </Text>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const EDGE = `0 0 0 1px ${ink.edge}`;

const styles = StyleSheet.create({
  handle: { position: 'absolute' },
  onTop: { zIndex: 1 },
  parts: { alignItems: 'center' },
  ring: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderRadius: corners.pill,
    boxShadow: `${EDGE}, inset ${EDGE}`,
  },
  stalk: { width: STALK_LENGTH, height: 2, boxShadow: EDGE },
  uprightStalk: { width: 2, height: STALK_LENGTH },
  label: {
    ...LABEL_SIZE,
    justifyContent: 'center',
    padding: 2,
    borderRadius: corners.sm,
    backgroundColor: ink.dark,
    boxShadow: EDGE,
  },
  chosenLabel: { backgroundColor: ink.highlight },
});
