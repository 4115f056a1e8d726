/** The countdown or the rep counter, in its ring. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { usePlayerValue } from '../../hooks/player/usePlayer';
import { countNow, countTotal, isCountingReps } from '../../services/player/display';
import { phaseOf } from '../../services/player/progress';
import { useColors } from '../../theme/useTheme';
import { Text } from '../ui';

/** The shorter side of the smallest phones, which have no room for the full ring. */
const SMALL_PHONE = 340;

export function CountRing(): ReactElement {
  const { width, height } = useWindowDimensions();
  const small = Math.min(width, height) <= SMALL_PHONE;
  const { t } = useTranslation();
  const colors = useColors();
  const count = usePlayerValue(countNow);
  const total = usePlayerValue(countTotal);
  const unit = usePlayerValue(isCountingReps) ? 'reps' : 'seconds';
  const resting = usePlayerValue(phaseOf) === 'gap';
  return (
    <View
      accessible
      role="timer"
      aria-label={t(`player.ring.${unit}Label`, { count, total })}
    >
      <CircularProgress
        size={small ? 88 : 112}
        width={small ? 7 : 9}
        fill={(100 * count) / total}
        rotation={0}
        lineCap="round"
        tintColor={resting ? colors.accent : colors.primary}
        backgroundColor={colors.muted}
      >
        {() => (
          <>
            <Text preset={small || count > 99 ? 'display' : 'count'} maxScale={1}>
              {count}
            </Text>
            <Text preset="small" tone="textSecondary" maxScale={1}>
              {t(`player.ring.${unit}`, { total })}
            </Text>
          </>
        )}
      </CircularProgress>
    </View>
  );
}
