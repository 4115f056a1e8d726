/** A close-up of the photo around one dot. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { placeWithin } from '../../../services/posture/geometry';
import { corners } from '../../../theme';
import type { Photo } from '../../../types/device';
import type { Landmark, Landmarks } from '../../../types/posture';
import { ink } from '../ink';
import { PrivateImage } from '../PrivateImage';

const SIZE = 80;
/** About three times the size that the photo has on a phone. */
const ENLARGED = { width: 1200, height: 1200 };

interface Props {
  photo: Photo;
  mirrored: boolean;
  live: SharedValue<Landmarks>;
  dot: Landmark;
}

export function Loupe({ photo, mirrored, live, dot }: Props): ReactElement {
  const { width, height, scale } = placeWithin(photo, ENLARGED);
  const centred = useAnimatedStyle(() => {
    const { x, y } = live.get()[dot];
    return {
      transform: [
        { translateX: SIZE / 2 - x * scale },
        { translateY: SIZE / 2 - y * scale },
      ],
    };
  });
  return (
    <View aria-hidden style={styles.loupe}>
      <Animated.View style={[styles.photo, { width, height }, centred]}>
        <PrivateImage uri={photo.uri} mirrored={mirrored} />
      </Animated.View>
      <View style={styles.rim}>
        <View style={styles.spot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    width: SIZE,
    height: SIZE,
    overflow: 'hidden',
    borderRadius: corners.pill,
    backgroundColor: ink.dark,
  },
  photo: { position: 'absolute', top: 0, left: 0 },
  rim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: corners.pill,
    borderColor: ink.highlight,
  },
  spot: {
    width: 8,
    height: 8,
    borderWidth: 1.5,
    borderRadius: corners.pill,
    borderColor: ink.dark,
    backgroundColor: ink.highlight,
  },
});
