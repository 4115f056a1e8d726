/** The front or the back of the body map. */
import { type ReactElement, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Layer } from './Layer';
import { viewBoxOf } from '../../figure/animation';
import { bodyMapShapes, type Facing, MAP_BOX, tapRows } from '../../figure/bodyMap';
import { GLOW } from '../../figure/drawing/colour';
import { useDevice } from '../../hooks/device/useDevice';
import { singleTap } from '../../services/taps/singleTap';
import { corners } from '../../theme';
import type { Area } from '../../types/movement';

interface Props {
  facing: Facing;
  areas: readonly Area[];
  onToggle: (area: Area) => void;
  width: number;
}

export const MAP_ASPECT = (MAP_BOX.right - MAP_BOX.left) / (MAP_BOX.bottom - MAP_BOX.top);

export function BodyMapSide({ facing, areas, onToggle, width }: Props): ReactElement {
  const { screenReader } = useDevice();
  const shapes = useMemo(() => bodyMapShapes(facing, areas), [facing, areas]);
  // Screen readers and keyboards use the named choices beside the map.
  return (
    <View aria-hidden style={{ width, height: width / MAP_ASPECT }}>
      <Layer shapes={shapes} viewBox={viewBoxOf(MAP_BOX)} />
      {tapRows(facing).map((row) => (
        <View key={row.areas[0]} style={[styles.row, { flex: row.height }]}>
          {row.areas.map((area, index) => (
            <Pressable
              key={index}
              testID={`${facing}-${area}`}
              tabIndex={-1}
              onPress={singleTap(() => onToggle(area), screenReader)}
              style={({ pressed }) => [styles.place, pressed && styles.pressed]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  place: { flex: 1, borderRadius: corners.md },
  pressed: { backgroundColor: GLOW.gold, opacity: 0.3 },
});
