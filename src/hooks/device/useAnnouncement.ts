/** Has the screen reader say a message when it appears. iOS has no live regions. */
import { useEffect } from 'react';

import { useDevice } from './useDevice';

export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useDevice();
  useEffect(() => {
    if (message) {
      screenReader.announce(message);
    }
  }, [message, screenReader]);
}
