/** A movement that she can make gentler, or leave out, from now on. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { adaptedFor, isPlayedGentler } from '../../services/plan/limits';
import { selectLimits } from '../../store/selectors/plans';
import { formChosen } from '../../store/slices/adjustmentsSlice';
import { bringBack, leaveOut } from '../../store/thunks/adjustments';
import { spacing } from '../../theme';
import { useIsCramped } from '../../theme/useTheme';
import type { Movement, Place } from '../../types/movement';
import { Still } from '../figure/Still';
import { Chip, Row, Stage, Text } from '../ui';

interface Props {
  movement: Movement;
  place?: Place;
}

export function EaseMovementRow({ movement, place }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const limits = useAppSelector(selectLimits);
  const { id, name } = movement;
  const gentler = isPlayedGentler(movement, limits);
  const isLeftOut = limits.leftOut.includes(id);
  const isAlwaysGentler = adaptedFor(movement, limits.concerns).length > 0;
  return (
    <Row gap="md">
      <Stage aria-hidden size={useIsCramped() ? 48 : 80}>
        <Still movementId={id} gentler={gentler} place={place} />
      </Stage>
      <View style={styles.choices}>
        <Text preset="emphasis">{name}</Text>
        <Row wrap>
          {!isAlwaysGentler && (
            <Chip
              label={t('today.hard.gentler')}
              aria-label={t('today.hard.choice', {
                choice: t('today.hard.gentler'),
                name,
              })}
              checked={gentler}
              onPress={() => dispatch(formChosen({ movementId: id, gentler: !gentler }))}
            />
          )}
          <Chip
            label={t('today.hard.leaveOut')}
            aria-label={t('today.hard.choice', {
              choice: t('today.hard.leaveOut'),
              name,
            })}
            checked={isLeftOut}
            onPress={() => dispatch(isLeftOut ? bringBack(id) : leaveOut(id))}
          />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ choices: { flex: 1, gap: spacing.xs } });
