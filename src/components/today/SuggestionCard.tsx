/** Today's routine: what it is, why it was chosen, and what she can do with it. */
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { useTextScale } from '../../hooks/useTheme';
import { reasonText } from '../../services/suggestion/reason';
import { selectSuggestedRoutine } from '../../store/selectors/routines';
import { selectReason } from '../../store/selectors/suggestion';
import { RoutineTags } from '../routine/RoutineTags';
import { AppText, Card } from '../ui';
import { SuggestionActions } from './SuggestionActions';
import { SuggestionHeading } from './SuggestionHeading';

/** Below this height, at her text size, a large picture would push Start off the screen. */
const ROOM_FOR_PICTURE = 660;
const PICTURE_SHARE = 0.2;

/** Once she is `done` for the day, the routine steps back into a quieter offer. */
export function SuggestionCard({ done }: { done: boolean }): ReactElement | null {
  const routine = useAppSelector(selectSuggestedRoutine);
  const reason = useAppSelector(selectReason);
  const { height } = useWindowDimensions();
  const hasRoom = height / useTextScale() >= ROOM_FOR_PICTURE;
  if (!routine?.items.length || !reason) {
    return null;
  }
  return (
    <Card>
      <SuggestionHeading
        routine={routine}
        done={done}
        pictureHeight={hasRoom && !done ? height * PICTURE_SHARE : undefined}
      />
      <RoutineTags routine={routine} />
      <AppText color="textSecondary">{reasonText(reason)}</AppText>
      <SuggestionActions routine={routine} />
    </Card>
  );
}
