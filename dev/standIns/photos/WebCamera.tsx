/** The camera, with getUserMedia. */
import type { CSSProperties, ReactElement } from 'react';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { temporaryPhoto } from './temporary';
import type { CameraViewProps } from '../../../src/types/device';

const FACING_MODES = { front: 'user', back: 'environment' };

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function WebCamera({ ref, lens, onUnavailable }: CameraViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onUnavailable);

  useEffect(() => {
    let shown = true;
    const opening = navigator.mediaDevices
      .getUserMedia({
        // Upright, like a phone's picture.
        video: { facingMode: FACING_MODES[lens], aspectRatio: 3 / 4, height: 720 },
      })
      .catch(() => null);
    void opening.then((stream) => {
      if (shown && stream && video.current) {
        video.current.srcObject = stream;
      } else if (shown) {
        fail();
      }
    });
    return () => {
      shown = false;
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [lens]);

  useImperativeHandle(ref, () => ({
    capture: () => temporaryPhoto(video.current as HTMLVideoElement),
  }));

  return <video ref={video} autoPlay muted playsInline aria-hidden style={FILL} />;
}
