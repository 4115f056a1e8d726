/** Offers the question of what to go easy on. The session waits while she answers. */
import { useState } from 'react';

import { usePlayer, usePlayerValue } from './usePlayer';
import { isEnding } from '../../services/player/display';
import { useAppSelector } from '../store/useStore';

interface CareOffer {
  /** Undefined once she has answered the question or dismissed it. */
  ask?: () => void;
  isAsking: boolean;
  close(): void;
}

export function useCareOffer(): CareOffer {
  const { send, state } = usePlayer();
  const due = useAppSelector(({ care }) => care.answeredAt === null && !care.dismissed);
  const ending = usePlayerValue(isEnding);
  const [asking, setAsking] = useState<{ wasPaused: boolean } | null>(null);

  function ask(): void {
    setAsking({ wasPaused: state.get().paused });
    send('pause');
  }

  return {
    ask: due ? ask : undefined,
    isAsking: asking !== null && !ending,
    close() {
      setAsking(null);
      if (!asking?.wasPaused) {
        send('resume');
      }
    },
  };
}
