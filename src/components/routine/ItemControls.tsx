/** An item's side, which a tap moves on to the next, and its target. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIDES, TARGET_LIMITS } from '../../../contract/values';
import { itemMovement } from '../../catalog';
import { targetLabel } from '../../services/routine/labels';
import type { ItemChange } from '../../types/plan';
import type { MovementTarget } from '../../types/records';
import { Text, Row, Stepper, Touchable } from '../ui';

interface Props {
  item: MovementTarget;
  onChange: (change: ItemChange) => void;
}

export function ItemControls({ item, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, sided, kind } = itemMovement(item);
  const side = t(`routine.side.${item.side}`);
  const nextSide = SIDES[(SIDES.indexOf(item.side) + 1) % SIDES.length];
  return (
    <Row wrap gap="xs">
      {sided ? (
        <Touchable
          repeatable
          aria-label={t('routine.sideOf', { name, side })}
          onPress={() => onChange({ side: nextSide })}
          style={styles.side}
        >
          <Text preset="label" tone="primary">
            {side}
          </Text>
        </Touchable>
      ) : (
        <Text preset="caption" tone="textSecondary">
          {t(`routine.kind.${kind}`)}
        </Text>
      )}
      <View style={styles.target}>
        <Stepper
          label={name}
          value={item.target}
          limits={TARGET_LIMITS[item.targetType]}
          format={(count) => targetLabel(item.targetType, count)}
          onChange={(target) => onChange({ target })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // As wide for "Left" as for "Both sides", so that it stays under her finger.
  side: { flexGrow: 1, justifyContent: 'center' },
  target: { marginLeft: 'auto' },
});
