/** A warm word, and the session in numbers. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useToday } from '../../hooks/device/useClock';
import { useAppSelector } from '../../hooks/store/useStore';
import { selectStreak } from '../../store/selectors/sessions';
import { selectGuide } from '../../store/slices/guideSlice';
import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import type { Session } from '../../types/records';
import { GuidePortrait } from '../guide/GuidePortrait';
import { Text, Card, Stage } from '../ui';

export function FinishSummary({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const guide = useAppSelector(selectGuide);
  const today = useToday();
  const streak = useAppSelector((state) => selectStreak(state, today));
  const { activeSeconds, itemsCompleted } = session;
  const totals = [
    activeSeconds < 60
      ? (['seconds', activeSeconds] as const)
      : (['minutes', Math.round(activeSeconds / 60)] as const),
    ['movements', itemsCompleted],
    ['streak', streak],
  ] as const;
  return (
    <>
      <View style={styles.top}>
        <Stage aria-hidden size={Math.round(height / 9)} style={styles.picture}>
          <GuidePortrait guide={guide} />
        </Stage>
        <Text role="heading" preset="display" maxScale={1.25} align="center">
          {t(`player.finish.${session.status}`)}
        </Text>
        <Text tone="textSecondary" align="center">
          {session.routineTitle}
        </Text>
      </View>
      <Card style={styles.totals}>
        {totals
          .filter(([, count]) => count > 0)
          .map(([name, count]) => (
            <View key={name} accessible style={styles.total}>
              <Text
                preset="display"
                tone={name === 'streak' ? 'accent' : 'primary'}
                maxScale={1.25}
                align="center"
              >
                {count}
              </Text>
              <Text preset="small" tone="textSecondary" maxScale={1.15} align="center">
                {t(`player.finish.${name}`, { count })}
              </Text>
            </View>
          ))}
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { alignItems: 'center', paddingTop: spacing.xl },
  picture: {
    marginBottom: spacing.md,
    borderRadius: corners.pill,
    backgroundColor: colors.primarySoft,
  },
  totals: {
    flexDirection: 'row',
    gap: 0,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  total: { flex: 1 },
}));
