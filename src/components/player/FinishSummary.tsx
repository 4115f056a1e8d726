/** A warm word, and the session in numbers. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useToday } from '../../hooks/useClock';
import { useAppSelector } from '../../hooks/useStore';
import { themedStyles } from '../../hooks/useTheme';
import { selectStreak } from '../../store/selectors/sessions';
import { radii, spacing } from '../../theme';
import type { Session } from '../../types/records';
import { Still } from '../figure/Still';
import { AppText, Card, Stage } from '../ui';

const PICTURE = 'side-reach';

export function FinishSummary({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const today = useToday();
  const streak = useAppSelector((state) => selectStreak(state, today));
  const { activeSeconds, itemsCompleted } = session;
  const figures = [
    activeSeconds < 60
      ? (['seconds', activeSeconds] as const)
      : (['minutes', Math.round(activeSeconds / 60)] as const),
    ['movements', itemsCompleted],
    ['streak', streak],
  ] as const;
  return (
    <>
      <View style={styles.top}>
        <Stage aria-hidden size={Math.round(height / 6)} style={styles.picture}>
          <Still movementId={PICTURE} />
        </Stage>
        <AppText role="heading" variant="display" maxScale={1.25} center>
          {t(`player.finish.${session.status}`)}
        </AppText>
        <AppText color="textSecondary" center>
          {session.routineTitle}
        </AppText>
      </View>
      <Card style={styles.figures}>
        {figures
          .filter(([, count]) => count > 0)
          .map(([name, count]) => (
            <View key={name} accessible style={styles.figure}>
              <AppText
                variant="display"
                color={name === 'streak' ? 'accent' : 'primary'}
                maxScale={1.25}
                center
              >
                {count}
              </AppText>
              <AppText variant="small" color="textSecondary" maxScale={1.15} center>
                {t(`player.finish.${name}`, { count })}
              </AppText>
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
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  figures: {
    flexDirection: 'row',
    gap: 0,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  figure: { flex: 1 },
}));
