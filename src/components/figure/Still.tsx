/** A movement's key pose as an image, for lists. Its row or card names it. */
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { stillFor, stills } from '../../catalog/stills';
import type { Variant } from '../../types/movement';

interface Props extends Variant {
  movementId: string;
  /** It fills its parent unless this sizes it. */
  style?: StyleProp<ViewStyle>;
}

export function Still({
  movementId,
  side,
  gentler,
  place,
  style = styles.fill,
}: Props): ReactElement {
  const name = stillFor(movementId, { gentler, place });
  const { source, cutEdge } = stills[name];
  return (
    <View aria-hidden style={style}>
      <Image
        source={source}
        recyclingKey={name}
        accessibilityLabel=""
        contentFit="contain"
        // A close-up keeps to the edge that cuts it, or the figure would end in mid air.
        contentPosition={cutEdge ?? 'center'}
        style={[styles.fill, side === 'right' && styles.mirrored]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
