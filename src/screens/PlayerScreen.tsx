/** Guides her through the session that the store's checkpoint holds. */
import { type ReactElement, useEffect, useState } from 'react';

import { NightTheme } from '../components/player/NightTheme';
import { PlayerView } from '../components/player/PlayerView';
import { PlayerContext } from '../hooks/player/usePlayer';
import { useAppDispatch, useAppSelector } from '../hooks/store/useStore';
import { selectLimits } from '../store/selectors/plans';
import { openPlayer } from '../store/thunks/openPlayer';
import { revisePlayer } from '../store/thunks/revisePlayer';
import type { ScreenProps } from '../types/routes';

export function PlayerScreen({
  navigation,
  route,
}: ScreenProps<'Player'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const [player] = useState(() => dispatch(openPlayer()));
  useEffect(() => (player ? player.attach() : navigation.goBack()), [navigation, player]);

  const limits = useAppSelector(selectLimits);
  useEffect(() => {
    if (player) {
      dispatch(revisePlayer(player));
    }
  }, [dispatch, limits, player]);

  const view = <PlayerView instead={route.params?.instead} />;
  return (
    player && (
      <PlayerContext value={player}>
        {player.night ? <NightTheme>{view}</NightTheme> : view}
      </PlayerContext>
    )
  );
}
