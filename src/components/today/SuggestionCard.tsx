/** Today's routine: what it is, why it is so, and what she can do with it. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JustTodayLine } from './JustTodayLine';
import { SuggestionActions } from './SuggestionActions';
import { SuggestionHeading } from './SuggestionHeading';
import { useToday } from '../../hooks/device/useClock';
import { usePlan } from '../../hooks/routine/usePlan';
import { useAppSelector } from '../../hooks/store/useStore';
import { useWishes } from '../../hooks/today/useWishes';
import { areasAmong } from '../../services/routine/facts';
import { SUGGESTED_ROUTINE_ID } from '../../services/suggestion/suggest';
import { learntText, purposeText } from '../../services/suggestion/wording';
import { selectLearnt } from '../../store/selectors/suggestion';
import { spacing } from '../../theme';
import { useTextScale } from '../../theme/useTheme';
import { RoutineTags } from '../routine/RoutineTags';
import { Card, Text } from '../ui';

/** Below this height, at her text size, a large picture or a sentence would push Start off the screen. */
const ROOM_FOR_PICTURE = 660;
/** The picture gives way to longer words, so Start and "Try another" stay under her thumb. */
const SHARE_ABOVE_ACTIONS = 0.47;
/** What the greeting, one notice, the card's actions and the tab bar need between them. */
const HEIGHT_AROUND = 384;

/** Once she is `done` for the day, the routine steps back into a quieter offer. */
export function SuggestionCard({ done }: { done: boolean }): ReactElement {
  const today = useToday();
  const plan = usePlan({ routineId: SUGGESTED_ROUTINE_ID });
  const wishes = useWishes();
  const learnt = useAppSelector((state) => selectLearnt(state, today));
  const { height } = useWindowDimensions();
  const isRoomy = height / useTextScale() >= ROOM_FOR_PICTURE;
  const { top, bottom } = useSafeAreaInsets();
  const minHeight = Math.min(
    height * SHARE_ABOVE_ACTIONS,
    height - top - bottom - HEIGHT_AROUND
  );
  const large = isRoomy && !done;
  if (plan.refused || !wishes) {
    return <JustTodayLine />;
  }
  const change = done ? '' : learntText(plan.items, wishes, learnt, today);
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
      <View style={[styles.summary, large && { minHeight }]}>
        <SuggestionHeading plan={plan} areas={wishes.areas} done={done} large={large} />
        <RoutineTags
          plan={plan}
          areas={change ? areasAmong(plan.items, wishes.areas) : []}
        />
        {isRoomy && lines}
      </View>
      <SuggestionActions plan={plan}>{!isRoomy && lines}</SuggestionActions>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
