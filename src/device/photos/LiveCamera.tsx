/** The camera, with react-native-vision-camera. */
import type { ReactElement } from 'react';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { requireSpace } from './space';
import { uprightPhoto } from './uprightPhoto';
import { JPEG_QUALITY } from '../../services/posture/photoLimits';
import type { CameraViewProps } from '../../types/device';

export function LiveCamera({ ref, lens, onUnavailable }: CameraViewProps): ReactElement {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    quality: JPEG_QUALITY,
  });

  useImperativeHandle(ref, () => ({
    async capture() {
      await requireSpace();
      // A photo carries a location only when one is passed here.
      const shot = await output.capturePhoto({ flashMode: 'off' }, {});
      try {
        return await uprightPhoto(`file://${await shot.saveToTemporaryFileAsync()}`);
      } finally {
        shot.dispose();
      }
    },
  }));

  return (
    <Camera
      isActive
      device={lens}
      outputs={[output]}
      // A mirrored selfie would swap her left and right.
      mirrorMode="off"
      resizeMode="cover"
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
