/** "Make it no-floor" for a floor routine, and moving any routine to another place. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PLACES } from '../../../contract/values';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { isPlaceOffered, usesFloor } from '../../services/plan/limits';
import { moveToPlace } from '../../store/thunks/adjustments';
import type { Place } from '../../types/movement';
import type { Plan, RoutineRef } from '../../types/plan';
import { Button, Choice, Notice, Row, Sheet } from '../ui';

interface Props {
  routine: RoutineRef;
  plan: Plan;
}

export function PlaceActions({ routine, plan }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const concerns = useAppSelector((state) => state.care.concerns);
  const [choosing, setChoosing] = useState(false);
  const [impossible, setImpossible] = useState<Place | null>(null);

  const moveTo = (place: Place): void => {
    setChoosing(false);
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
        <Sheet title={t('routine.place.question')} onClose={() => setChoosing(false)}>
          <Choice
            label={t('routine.place.question')}
            options={PLACES.filter((place) => isPlaceOffered(place, concerns)).map(
              (value) => ({
                value,
                label: t(`common.place.${value}`),
              })
            )}
            value={plan.place}
            onChange={moveTo}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { paddingLeft: 0 } });
