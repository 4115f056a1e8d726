/** What Premium adds: routines that suit her, by name, and the rest. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../hooks/store/useStore';
import { premiumRoutinesFor } from '../../services/billing/offer';
import { coverOf, routineMinutes } from '../../services/routine/facts';
import { selectLimits } from '../../store/selectors/plans';
import { selectAllRoutines } from '../../store/selectors/routines';
import { useIsCramped, useTextScale } from '../../theme/useTheme';
import { Still } from '../figure/Still';
import { Text, Card, Icon, Row, RowText, Stage } from '../ui';

/** Below this height, at her text size, a third routine would push the plans out of sight. */
const HEIGHT_FOR_THREE = 800;

export function Benefits({ wantedId }: { wantedId?: string }): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const named = useWindowDimensions().height / useTextScale() < HEIGHT_FOR_THREE ? 2 : 3;
  const routines = useAppSelector(selectAllRoutines);
  const profile = useAppSelector((state) => state.profile);
  const { place } = useAppSelector(selectLimits);
  const restSeconds = useAppSelector((state) => state.preferences.restSeconds);
  const suited = profile
    ? premiumRoutinesFor(routines, { ...profile, place, wantedId })
    : [];
  const others = suited.length - named;
  const benefits = [
    ...(others > 0 ? [t('paywall.benefits.routines', { count: others })] : []),
    t('paywall.benefits.builder'),
    t('paywall.benefits.posture'),
  ];
  return (
    <Card>
      {suited.slice(0, named).map((routine) => (
        <Row key={routine.id} gap="md">
          {!cramped && (
            <Stage aria-hidden size={52}>
              <Still movementId={coverOf(routine)} />
            </Stage>
          )}
          <RowText
            title={routine.title}
            detail={t('common.minutes', {
              count: routineMinutes(routine.items, restSeconds),
            })}
          />
        </Row>
      ))}
      {benefits.map((benefit) => (
        <Row key={benefit}>
          <Icon name="check" color="primary" />
          <Text style={styles.fill}>{benefit}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
