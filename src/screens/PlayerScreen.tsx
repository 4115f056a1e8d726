/** Guides her through the session that the store's checkpoint holds. */
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';

import { PlayerOpening } from '../components/player/PlayerOpening';
import { PlayerView } from '../components/player/PlayerView';
import { PlayerContext } from '../components/player/usePlayer';
import { useAppDispatch } from '../hooks/useStore';
import { openPlayer } from '../store/thunks/openPlayer';
import type { ScreenProps } from '../types/routes';

export function PlayerScreen({
  navigation,
  route,
}: ScreenProps<'Player'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const [player] = useState(() => dispatch(openPlayer()));
  // Start is answered with the stage at once. The rest follows in slices, and then the clock.
  const ready = useDeferredValue(true, false);

  useEffect(() => {
    if (ready) {
      return player ? player.attach() : navigation.goBack();
    }
  }, [navigation, player, ready]);

  return (
    player && (
      <PlayerContext value={player}>
        {ready ? <PlayerView instead={route.params?.instead} /> : <PlayerOpening />}
      </PlayerContext>
    )
  );
}
