/** "Make it no-floor" for a floor routine, and moving any routine to another place. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlaceSheet } from './PlaceSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { usesFloor } from '../../services/plan/limits';
import { limitsWithin } from '../../services/plan/makePlan';
import { selectLimits } from '../../store/selectors/plans';
import { moveToPlace } from '../../store/thunks/adjustments';
import type { Place } from '../../types/movement';
import type { Plan, RoutineRef } from '../../types/plan';
import { Button, Notice, Row } from '../ui';

interface Props {
  routine: RoutineRef;
  plan: Plan;
}

export function PlaceActions({ routine, plan }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { concerns } = limitsWithin(plan, useAppSelector(selectLimits));
  const [choosing, setChoosing] = useState(false);
  const [impossible, setImpossible] = useState<Place | null>(null);

  const moveTo = (place: Place): void => {
    setImpossible(dispatch(moveToPlace(routine, place)) ? null : place);
  };

  return (
    <>
      <Row wrap>
        {usesFloor(plan) && (
          <Button
            variant="text"
            icon="human-handsup"
            label={t('routine.place.noFloor')}
            onPress={() => moveTo('no_floor')}
            style={styles.action}
          />
        )}
        <Button
          variant="text"
          icon="map-marker-outline"
          label={t('routine.place.change')}
          onPress={() => setChoosing(true)}
          style={styles.action}
        />
      </Row>
      {impossible && (
        <Notice
          error
          message={t('routine.place.impossible', {
            where: t(`routine.where.${impossible}`),
          })}
        />
      )}
      {choosing && (
        <PlaceSheet
          title={t('routine.place.question')}
          value={plan.place}
          concerns={concerns}
          onChange={moveTo}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { paddingLeft: 0 } });
