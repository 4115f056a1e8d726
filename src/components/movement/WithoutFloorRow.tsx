/** Opens a floor movement's counterpart that needs no floor, unless she should avoid that one. */
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { movementById } from '../../catalog/movements';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../../hooks/store/useStore';
import { isConcern, isPlayedGentler, objectionsTo } from '../../services/plan/limits';
import { selectLimits } from '../../store/selectors/plans';
import type { Movement } from '../../types/movement';
import { Still } from '../figure/Still';
import { PictureRow } from '../ui';

export function WithoutFloorRow({
  movement,
}: {
  movement: Movement;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const limits = useAppSelector(selectLimits);
  const counterpart = movement.withoutFloor && movementById(movement.withoutFloor);
  if (!counterpart || objectionsTo(counterpart, limits).some(isConcern)) {
    return null;
  }
  const shown = {
    movementId: counterpart.id,
    gentler: isPlayedGentler(counterpart, limits),
  };
  return (
    <PictureRow
      picture={<Still {...shown} />}
      title={counterpart.name}
      detail={t('movement.withoutFloor')}
      onPress={() => navigation.dispatch(StackActions.push('MovementDetail', shown))}
    />
  );
}
