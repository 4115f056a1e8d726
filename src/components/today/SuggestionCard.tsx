/** Today's routine: what it is, why it was chosen, and what she can do with it. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SuggestionActions } from './SuggestionActions';
import { SuggestionHeading } from './SuggestionHeading';
import { usePlan } from '../../hooks/routine/usePlan';
import { useAppSelector } from '../../hooks/store/useStore';
import { reasonText } from '../../services/suggestion/reason';
import { SUGGESTED_ROUTINE_ID } from '../../services/suggestion/suggest';
import { selectReason } from '../../store/selectors/suggestion';
import { spacing } from '../../theme';
import { useTextScale } from '../../theme/useTheme';
import { RoutineTags } from '../routine/RoutineTags';
import { Text, Card } from '../ui';

/** Below this height, at her text size, a large picture would push Start off the screen. */
const ROOM_FOR_PICTURE = 660;
/** The picture gives way to longer words, so "Try another" stays under her thumb. */
const SHARE_ABOVE_ACTIONS = 0.42;

/** Once she is `done` for the day, the routine steps back into a quieter offer. */
export function SuggestionCard({ done }: { done: boolean }): ReactElement | null {
  const plan = usePlan({ routineId: SUGGESTED_ROUTINE_ID });
  const reason = useAppSelector(selectReason);
  const { height } = useWindowDimensions();
  const large = height / useTextScale() >= ROOM_FOR_PICTURE && !done;
  if (plan.refused || !reason) {
    return null;
  }
  return (
    <Card>
      <View
        style={[styles.summary, large && { minHeight: height * SHARE_ABOVE_ACTIONS }]}
      >
        <SuggestionHeading plan={plan} done={done} large={large} />
        <RoutineTags plan={plan} />
        <Text tone="textSecondary">{reasonText(reason)}</Text>
      </View>
      <SuggestionActions plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
