/** Today's routine: what it is, why it is so, and what she can do with it. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { JustTodayLine } from './JustTodayLine';
import { SuggestionActions } from './SuggestionActions';
import { SuggestionFacts } from './SuggestionFacts';
import { SuggestionHeading } from './SuggestionHeading';
import { areasOf } from '../../catalog';
import { useToday } from '../../hooks/device/useClock';
import { usePlan } from '../../hooks/routine/usePlan';
import { useAppSelector } from '../../hooks/store/useStore';
import { useWishes } from '../../hooks/today/useWishes';
import { SUGGESTED_ROUTINE_ID } from '../../services/suggestion/suggest';
import { learntText, purposeText } from '../../services/suggestion/wording';
import { selectLearnt } from '../../store/selectors/suggestion';
import { spacing } from '../../theme';
import { useTextScale } from '../../theme/useTheme';
import { Card, Text } from '../ui';

/** Below this height, at her text size, a large picture or a sentence would push Start off the screen. */
const ROOM_FOR_PICTURE = 660;
/** The picture gives way to longer words, so Start and "Try another" stay under her thumb. */
const SHARE_ABOVE_ACTIONS = 0.47;

/** Once she is `done` for the day, the routine steps back into a quieter offer. */
export function SuggestionCard({ done }: { done: boolean }): ReactElement {
  const today = useToday();
  const plan = usePlan({ routineId: SUGGESTED_ROUTINE_ID });
  const wishes = useWishes();
  const learnt = useAppSelector((state) => selectLearnt(state, today));
  const { height } = useWindowDimensions();
  const isRoomy = height / useTextScale() >= ROOM_FOR_PICTURE;
  const large = isRoomy && !done;
  if (plan.refused || !wishes) {
    return <JustTodayLine />;
  }
  const change = done ? '' : learntText(plan.items, wishes, learnt, today);
  const worked = areasOf(plan.items).filter((area) => wishes.areas.includes(area));
  const lines = (
    <>
      <Text preset="caption" tone={change ? 'primary' : 'textSecondary'}>
        {change || purposeText(plan.items, wishes)}
      </Text>
      <JustTodayLine />
    </>
  );
  return (
    <Card>
      <View
        style={[styles.summary, large && { minHeight: height * SHARE_ABOVE_ACTIONS }]}
      >
        <SuggestionHeading plan={plan} areas={wishes.areas} done={done} large={large} />
        <SuggestionFacts
          plan={plan}
          restSeconds={wishes.restSeconds}
          areas={change ? worked : undefined}
        />
        {isRoomy && lines}
      </View>
      <SuggestionActions plan={plan}>{!isRoomy && lines}</SuggestionActions>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
