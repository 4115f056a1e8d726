/** The countdown or the rep counter, with its name for screen readers. */
import { useTranslation } from 'react-i18next';

import { usePlayerValue } from './usePlayer';
import { countNow, countTotal, isCountingReps } from '../../services/player/display';
import type { TargetType } from '../../types/movement';

export function useCount(): {
  count: number;
  total: number;
  unit: TargetType;
  label: string;
} {
  const { t } = useTranslation();
  const count = usePlayerValue(countNow);
  const total = usePlayerValue(countTotal);
  const unit = usePlayerValue(isCountingReps) ? 'reps' : 'seconds';
  return { count, total, unit, label: t(`player.ring.${unit}Label`, { count, total }) };
}
