/** One item of a routine: its movement, its side and its target. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ItemControls } from './ItemControls';
import { Mark } from './Mark';
import { itemMovement } from '../../catalog';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { spacing } from '../../theme';
import { useTextScale } from '../../theme/useTheme';
import type { Variant } from '../../types/movement';
import type { AnyItem, ItemChange } from '../../types/plan';
import { Still } from '../figure/Still';
import { Card, Row, RowText, Stage, Touchable } from '../ui';

/** From this width, at her text size, the controls fit beside a large picture. */
const ROOMY_WIDTH = 385;
const LARGE_PICTURE = 84;

interface Props {
  item: AnyItem;
  onChange: (change: ItemChange) => void;
  detail?: string;
  /** What speaks against it. */
  mark?: string;
  /** Beside the name. */
  action: ReactNode;
  children?: ReactNode;
}

export function ItemCard({
  item,
  onChange,
  detail,
  mark,
  action,
  children,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const roomy = useWindowDimensions().width / useTextScale() >= ROOMY_WIDTH;
  const { id: movementId, name } = itemMovement(item);
  const { gentler, place } = item;
  const variant: Variant = {
    side: item.side === 'right' ? 'right' : 'left',
    gentler,
    place,
  };
  const open = (): void =>
    navigation.navigate('MovementDetail', { movementId, ...variant });
  const picture = (
    <Stage aria-hidden size={roomy ? LARGE_PICTURE : 56}>
      <Still movementId={movementId} {...variant} />
    </Stage>
  );

  return (
    <Card role="listitem" style={styles.card}>
      {roomy && (
        <Touchable aria-hidden tabIndex={-1} onPress={open}>
          {picture}
        </Touchable>
      )}
      <View style={styles.rest}>
        <Row gap="xs">
          <Touchable
            aria-label={detail ? `${name}, ${detail}` : name}
            onPress={open}
            style={styles.movement}
          >
            {!roomy && picture}
            <RowText title={name} detail={detail} />
          </Touchable>
          {action}
        </Row>
        {mark ? <Mark text={mark} /> : null}
        <ItemControls item={item} onChange={onChange} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  rest: { flex: 1, gap: 2 },
  movement: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
