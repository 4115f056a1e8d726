/** The camera's countdown, which gives her time to walk to her spot. */
import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '../device/useDevice';

export const TIMER_SECONDS = 10;
/** Side-on she cannot see the count, so a chime tells her when to stand still. */
const CHIME_AT = 3;
const TICK_MS = 100;

interface SelfTimer {
  /** Null while it is not running. */
  secondsLeft: number | null;
  start: () => void;
  cancel: () => void;
}

export function useSelfTimer(onEnd: () => void): SelfTimer {
  const { appActive, chimes, clock } = useDevice();
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  const running = secondsLeft !== null;
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (!running) {
      return;
    }
    const endsAt = clock.monotonic() + TIMER_SECONDS * 1000;
    const ticker = setInterval(() => {
      const left = Math.ceil((endsAt - clock.monotonic()) / 1000);
      if (left > 0) {
        setSecondsLeft(left);
      } else {
        stop();
        end();
      }
    }, TICK_MS);
    function stop(): void {
      clearInterval(ticker);
      setSecondsLeft(null);
    }
    // No photo is taken while she is away, or the moment that she comes back.
    const unsubscribe = appActive.subscribe(stop);
    return () => {
      clearInterval(ticker);
      unsubscribe();
    };
  }, [running, appActive, clock]);

  useEffect(() => {
    if (secondsLeft === CHIME_AT) {
      chimes.play('start');
    }
  }, [secondsLeft, chimes]);

  return {
    secondsLeft,
    start: () => setSecondsLeft(TIMER_SECONDS),
    cancel: () => setSecondsLeft(null),
  };
}
