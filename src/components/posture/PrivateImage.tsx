/** One of her photos, filling its parent. expo-image would keep a copy unless told not to. */
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  uri: string;
  /** Crops the photo to the space, where by default all of it shows. */
  cropped?: boolean;
  /** The file is a mirror image, so it is shown flipped. */
  mirrored?: boolean;
  onError?: () => void;
}

export function PrivateImage({ uri, cropped, mirrored, onError }: Props): ReactElement {
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit={cropped ? 'cover' : 'contain'}
      contentPosition={cropped ? 'top' : 'center'}
      // A browser would take a quick drag of a dot as a drag of the photo beneath it.
      draggable={false}
      accessibilityLabel=""
      onError={onError}
      style={[StyleSheet.absoluteFill, mirrored && styles.flipped]}
    />
  );
}

const styles = StyleSheet.create({ flipped: { transform: [{ scaleX: -1 }] } });
