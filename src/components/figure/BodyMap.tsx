/** A figure whose areas glow when chosen. With no room for both sides, it turns round. */
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Facing, showsOn } from '../../figure/bodyMap';
import { spacing } from '../../theme';
import type { Area } from '../../types/movement';
import { IconButton } from '../ui';
import { BodyMapSide, MAP_ASPECT } from './BodyMapSide';

interface Props {
  areas: readonly Area[];
  onToggle: (area: Area) => void;
  /** Names the button that turns the figure round. */
  turnLabel: string;
  /** It fills its parent unless this sizes it. */
  style?: StyleProp<ViewStyle>;
}

export function BodyMap({
  areas,
  onToggle,
  turnLabel,
  style = StyleSheet.absoluteFill,
}: Props): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [facing, setFacing] = useState<Facing>('front');
  const [known, setKnown] = useState(areas);

  // The figure turns by itself to show a newly chosen area that is on the back.
  const added = areas.filter((area) => !known.includes(area));
  if (added.length || areas.length !== known.length) {
    setKnown(areas);
    if (added.some((area) => !showsOn('front', area))) {
      setFacing('back');
    }
  }

  const width = Math.min(room.width, room.height * MAP_ASPECT);
  const fitsBoth = room.width > 2 * width;
  const shown: Facing[] = fitsBoth ? ['front', 'back'] : [facing];
  return (
    <View
      style={[styles.map, style]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {shown.map((side) => (
        <BodyMapSide
          key={side}
          facing={side}
          areas={areas}
          onToggle={onToggle}
          width={width}
        />
      ))}
      {!fitsBoth && (
        <View style={styles.turn}>
          <IconButton
            icon="rotate-3d-variant"
            label={turnLabel}
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  turn: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
