/** The countdown or the rep counter, in its ring. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useCount } from '../../hooks/player/useCount';
import { usePlayerValue } from '../../hooks/player/usePlayer';
import { type Phase, phaseOf } from '../../services/player/progress';
import type { ColorName } from '../../theme';
import { useColors } from '../../theme/useTheme';
import { Text } from '../ui';

/** Grey while the count stands still. */
const TINTS: Record<Phase, ColorName> = {
  gap: 'accent',
  easeIn: 'outline',
  counting: 'primary',
  wayOut: 'outline',
  waiting: 'primary',
};

export function CountRing({ small }: { small: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { count, total, unit, label } = useCount();
  const phase = usePlayerValue(phaseOf);
  return (
    <View accessible role="timer" aria-label={label}>
      <CircularProgress
        size={small ? 88 : 112}
        width={small ? 7 : 9}
        fill={(100 * count) / total}
        rotation={0}
        lineCap="round"
        tintColor={colors[TINTS[phase]]}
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
