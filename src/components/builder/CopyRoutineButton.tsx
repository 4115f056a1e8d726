/** Under a built-in routine's items: opens the builder on a copy of it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLocked } from '../../hooks/billing/usePremium';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../../hooks/store/useStore';
import { canCopy } from '../../services/builder/draft';
import type { RoutineRef } from '../../types/plan';
import { Button } from '../ui';

export function CopyRoutineButton({
  routine,
}: {
  routine: RoutineRef;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const locked = useIsLocked()('newRoutine');
  const offered = useAppSelector((state) =>
    canCopy(routine.routineId, state.care.concerns)
  );
  if (!offered) {
    return null;
  }
  const label = t('builder.copy');
  return (
    <Button
      variant="text"
      icon={locked ? 'lock-outline' : 'playlist-edit'}
      label={label}
      aria-label={locked ? t('routine.locked', { label }) : label}
      onPress={() =>
        locked
          ? navigation.navigate('Paywall')
          : navigation.navigate('Builder', { copyOf: routine })
      }
    />
  );
}
