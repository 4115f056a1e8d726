/** One item of a routine: its movement, its side and its target. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIDES, TARGET_LIMITS } from '../../../contract/values';
import { movementOf } from '../../catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCramped } from '../../hooks/useTheme';
import { movementLine } from '../../services/routine/labels';
import type { ItemChange } from '../../services/routine/targets';
import { spacing } from '../../theme';
import type { ItemPlan } from '../../types/records';
import { Still } from '../figure/Still';
import { Button, Card, Row, RowText, Stage, Stepper, Touchable } from '../ui';

interface Props {
  item: ItemPlan;
  onChange: (change: ItemChange) => void;
  /** Beside the name. */
  action: ReactNode;
  children?: ReactNode;
}

export function ItemCard({ item, onChange, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const movement = movementOf(item);
  const { id: movementId, name } = movement;
  const side = t(`routine.side.${item.side}`);
  const nextSide = SIDES[(SIDES.indexOf(item.side) + 1) % SIDES.length];

  return (
    <Card role="listitem" style={styles.card}>
      <Row>
        <Touchable
          aria-label={name}
          onPress={() => navigation.navigate('MovementDetail', { movementId })}
          style={styles.movement}
        >
          <Stage aria-hidden size={useIsCramped() ? 48 : 72}>
            <Still
              movementId={movementId}
              side={item.side === 'right' ? 'right' : 'left'}
            />
          </Stage>
          <RowText title={name} detail={movementLine(movement)} />
        </Touchable>
        {action}
      </Row>
      <Row wrap>
        {movement.sided && (
          <Button
            variant="text"
            icon="flip-horizontal"
            label={side}
            aria-label={t('routine.sideOf', { name, side })}
            onPress={() => onChange({ side: nextSide })}
          />
        )}
        <View style={styles.target}>
          <Stepper
            label={name}
            value={item.target}
            limits={TARGET_LIMITS[item.targetType]}
            format={(count) =>
              t(item.targetType === 'reps' ? 'routine.reps' : 'common.seconds', { count })
            }
            onChange={(target) => onChange({ target })}
          />
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 10 },
  movement: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  target: { marginLeft: 'auto' },
});
