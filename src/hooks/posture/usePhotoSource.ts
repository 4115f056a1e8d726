/** Waits for a photo from the camera or the library, and says why when none comes. */
import { useEffect, useRef, useState } from 'react';

import type { PhotoOrigin } from '../../services/posture/draft';
import { NoSpaceError } from '../../services/posture/photoLimits';
import type { Photo } from '../../types/device';
import { useDevice } from '../device/useDevice';

interface PhotoSource {
  waitingFor: PhotoOrigin | null;
  failure: PhotoOrigin | 'noSpace' | null;
  obtain: (source: PhotoOrigin, get: () => Promise<Photo | null>) => Promise<void>;
}

export function usePhotoSource(
  onPhoto: (photo: Photo, origin: PhotoOrigin) => void
): PhotoSource {
  const { files } = useDevice().photos;
  const [waitingFor, setWaitingFor] = useState<PhotoOrigin | null>(null);
  const [failure, setFailure] = useState<PhotoSource['failure']>(null);
  const wanted = useRef(false);

  useEffect(() => {
    wanted.current = true;
    return () => {
      wanted.current = false;
    };
  }, []);

  return {
    waitingFor,
    failure,
    async obtain(source, get) {
      setFailure(null);
      setWaitingFor(source);
      try {
        const photo = await get();
        if (photo && wanted.current) {
          onPhoto(photo, source);
        } else if (photo) {
          // She left while it was on its way, so the closing sweep has missed it.
          await files.discard(photo);
        }
      } catch (error) {
        setFailure(error instanceof NoSpaceError ? 'noSpace' : source);
      }
      setWaitingFor(null);
    },
  };
}
