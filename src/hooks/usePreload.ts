/** Loads what she is likely to open next, once the present screen has had time to show. */
import { useEffect } from 'react';

const SETTLE_MS = 300;

export function usePreload(parts: readonly { preload: () => Promise<void> }[]): void {
  useEffect(() => {
    // A part that fails here is tried again, and reported, when she opens it.
    const timer = setTimeout(
      () => Promise.allSettled(parts.map(({ preload }) => preload())),
      SETTLE_MS
    );
    return () => clearTimeout(timer);
  }, [parts]);
}
